import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { logError } from '../logger';
import type { BackgroundTasks } from './contracts';
import { toPosition } from './location';

// The system keeps a task's registration across app updates, so these names must not change.
const REFRESH_TASK = 'check-notices';
const POSITION_TASK = 'share-position';
const REFRESH_INTERVAL_MINUTES = 15;
// Shorter than the ping interval, because iOS ignores `timeInterval` and the handler throttles by timestamp.
const POSITION_INTERVAL_MS = 60_000;

export const backgroundTasks: BackgroundTasks = {
  define(loadHandlers) {
    defineTask(REFRESH_TASK, async () => {
      try {
        await (await loadHandlers()).refreshData();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logError('background_refresh_failed', error);
        return BackgroundTaskResult.Failed;
      }
    });
    defineTask<{ locations?: Location.LocationObject[] } | null>(POSITION_TASK, async ({ data }) => {
      const location = data?.locations?.at(-1);
      if (location) await (await loadHandlers()).reportPosition(toPosition(location));
    });
  },

  scheduleRefresh: () => registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_INTERVAL_MINUTES }),

  async startPositionUpdates() {
    // Android would start the foreground service and then deliver nothing.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
    await Location.startLocationUpdatesAsync(POSITION_TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.Fitness,
      timeInterval: POSITION_INTERVAL_MS,
      deferredUpdatesInterval: POSITION_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Sharing your location',
        notificationBody:
          'The control room gets your position for as long as sharing is on or an SOS is unsent.',
      },
    });
  },

  async stopPositionUpdates() {
    if (await isTaskRegisteredAsync(POSITION_TASK)) await Location.stopLocationUpdatesAsync(POSITION_TASK);
  },
};
