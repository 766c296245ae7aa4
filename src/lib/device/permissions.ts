import type { PermissionResponse } from 'expo';
import type { PermissionState } from './contracts';

/** Android reports `denied` while it would still show the prompt, so `canAskAgain` decides. */
export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
