import type { BackgroundHandlers, BackgroundTasks } from './contracts';
import { toPosition } from './location';

const POSITION_INTERVAL_MS = 30_000;

let loadBackgroundHandlers: (() => Promise<BackgroundHandlers>) | undefined;
let positionTimer: ReturnType<typeof setInterval> | undefined;

function reportCurrentPosition(): void {
  navigator.geolocation.getCurrentPosition(
    async (position) => (await loadBackgroundHandlers?.())?.reportPosition(toPosition(position)),
    null,
    { enableHighAccuracy: true, maximumAge: POSITION_INTERVAL_MS, timeout: POSITION_INTERVAL_MS },
  );
}

/** A browser runs these only while the page is open, when a live listener already receives notices. */
export const backgroundTasks: BackgroundTasks = {
  define(loadHandlers) {
    loadBackgroundHandlers = loadHandlers;
  },

  scheduleRefresh: async () => {},

  async startPositionUpdates() {
    clearInterval(positionTimer);
    positionTimer = setInterval(reportCurrentPosition, POSITION_INTERVAL_MS);
    reportCurrentPosition();
  },

  stopPositionUpdates: async () => clearInterval(positionTimer),
};
