import { expect, onTestFinished, test, vi } from 'vitest';
import { getIdToken } from '@/lib/firebase/auth';
import { REQUEST_TIMEOUT_MS } from '@/lib/timeout';

const user = vi.hoisted(() => ({ getIdTokenResult: vi.fn(() => new Promise(() => {})) }));

vi.mock('@/lib/firebase/firebase', () => ({
  getAuthClient: () => ({ authStateReady: async () => {}, currentUser: user }),
}));

test('attempts that time out share one unanswered token refresh', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
    await Promise.all([
      expect(getIdToken()).rejects.toThrow('unreachable'),
      vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
    ]);
  }
  expect(user.getIdTokenResult).toHaveBeenCalledTimes(1);
});
