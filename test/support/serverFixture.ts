import { test as baseTest, expect } from 'vitest';
import { TestServer } from './TestServer';

export const test = baseTest.extend<{ server: TestServer }>({
  // Vitest requires a destructuring pattern as the first parameter.
  server: async ({ task: _task }, provide) => {
    const server = await new TestServer().start();
    await provide(server);
    await server.stop();
  },
});

export function expectRejection(promise, code, details = {}) {
  return expect(promise).rejects.toMatchObject({ code, details });
}
