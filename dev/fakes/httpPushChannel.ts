import type { AppNotification } from '@/domain/alert/notification';
import type { PushChannel } from '@/domain/alert/PushChannel';

const POLL_INTERVAL_MS = 1000;

interface PollResponse {
  cursor: number;
  messages: { topic: string; payload: AppNotification }[];
}

/** A PushChannel over the fake server's message log. Both the app and the functions use it. */
export function createHttpPushChannel(url: string): PushChannel {
  let subscribedTopics: readonly string[] = [];
  let cursor = '';

  async function fetchMessages(): Promise<AppNotification[]> {
    const page = (await (await fetch(`${url}?cursor=${cursor}`)).json()) as PollResponse;
    cursor = String(page.cursor);
    return page.messages
      .filter(({ topic }) => subscribedTopics.includes(topic))
      .map(({ payload }) => payload);
  }

  return {
    async register(topics) {
      subscribedTopics = topics;
    },
    onMessage(handler) {
      let isActive = true;
      const pollMessages = async () => {
        for (const payload of await fetchMessages().catch(() => [])) handler(payload);
        if (isActive) setTimeout(pollMessages, POLL_INTERVAL_MS);
      };
      void pollMessages();
      return () => {
        isActive = false;
      };
    },
    async send(topic, payload) {
      await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ topic, payload }),
      });
    },
  };
}
