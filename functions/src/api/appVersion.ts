import { compare as compareVersions, validateStrict as isVersion } from 'compare-versions';
import type { ServerContext } from '../runtime/context';

/** Release 1.0.0 sends no version header. */
export function parseAppVersion(header = ''): string {
  return header.length <= 20 && isVersion(header) ? header : '1.0.0';
}

export function isUpdateRequired({ getSetting }: ServerContext, appVersion: string): boolean {
  return compareVersions(appVersion, getSetting('MIN_APP_VERSION'), '<');
}
