import { vi } from 'vitest';

// Tests inject many failures. Their log entries are asserted on, not printed.
vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));
