import { createPublicKey } from 'node:crypto';
import { AppError } from '@/domain/common/errors';
import { renderSms, SMS_TEXTS, type SmsContent } from '../alert';
import { parseSigningKey } from '../booking';
import { SETTING_NAMES } from '../common/settings';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';

declare module '../database/collections' {
  interface ServerCollections {
    deploymentChecks: { expiresAt: number };
  }
}

function findProblem(readSetting: () => unknown): string[] {
  try {
    readSetting();
    return [];
  } catch (error) {
    const { field, reason } = (error as AppError).details;
    return [`${field} is ${reason}`];
  }
}

function listSettingProblems({ getSetting, sms, weather }: ServerContext): string[] {
  const usedNames = SETTING_NAMES.filter(
    (name) => (sms || !name.startsWith('SMS_')) && (weather || !name.startsWith('WEATHER_')),
  );
  const templates = sms ? (Object.keys(SMS_TEXTS) as SmsContent['template'][]) : [];
  return [
    ...new Set([
      ...usedNames.flatMap((name) => findProblem(() => getSetting(name))),
      ...templates.flatMap((template) => findProblem(() => renderSms(getSetting, { template, values: {} }))),
    ]),
  ];
}

/** Tells `npm run deployment:check` what only the deployed functions can know. It returns no secret. */
export const inspectDeployment: Handler<'inspectDeployment'> = async (
  context,
  { checkId },
  { ipAddress },
) => {
  const check = await context.database.find('deploymentChecks', checkId);
  if (!check || check.expiresAt <= context.clock.getTime()) throw new AppError('forbidden');
  const hasSigningKey = findProblem(() => context.getSetting('TICKET_SIGNING_KEY')).length === 0;
  return {
    ipAddress,
    settingProblems: listSettingProblems(context),
    ticketPublicKey: hasSigningKey
      ? (createPublicKey(parseSigningKey(context.getSetting('TICKET_SIGNING_KEY'))).export({ format: 'jwk' })
          .x ?? null)
      : null,
    customToken: await context.auth.createCustomToken(checkId).catch(() => null),
  };
};
