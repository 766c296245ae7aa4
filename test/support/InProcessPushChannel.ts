import type { PushChannel } from '@/domain/alert/PushChannel';

export class InProcessPushChannel implements PushChannel {
  readonly sentMessages = [];
  private topics: readonly string[] = [];
  private readonly handlers = new Set<(payload) => void>();

  async register(topics) {
    this.topics = topics;
  }

  onMessage(handler) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async send(topic, payload) {
    this.sentMessages.push({ topic, payload });
    if (this.topics.includes(topic)) this.handlers.forEach((handler) => handler(payload));
  }
}
