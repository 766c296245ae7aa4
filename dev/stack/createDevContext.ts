import type { App } from 'firebase-admin/app';
import type { Clock } from '../../functions/src/common/Clock';
import { createSettingReader } from '../../functions/src/common/settings';
import { createContext, type ServerContext } from '../../functions/src/runtime/context';
import { getPorts } from '../constants';
import { createHttpPushChannel } from '../fakes/httpPushChannel';
import { createDevSettings } from '../settings';

export function createDevContext(app: App, basePort: number, clock: Clock): ServerContext {
  const ports = getPorts(basePort);
  return createContext({
    app,
    clock,
    getSetting: createSettingReader(createDevSettings(ports)),
    push: createHttpPushChannel(`http://127.0.0.1:${ports.fakes}/push`),
  });
}
