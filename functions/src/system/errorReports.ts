import * as logger from 'firebase-functions/logger';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';

export const reportError: Handler<'reportError'> = async ({ database }, report, caller) => {
  await database.runAtomic((unit) =>
    consumeRateLimit(database, unit, RATE_LIMITS.errorReportsPerAddress, caller.ipAddress),
  );
  logger.write({ severity: 'WARNING', message: 'app_error', ...report, appVersion: caller.appVersion });
};
