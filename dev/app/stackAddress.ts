import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPorts, PORT_RANGE_SIZE } from '../constants';

// The stack is on the host that served the app, in the same port range.
const serverUrl = new URL(
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
);

export const STACK_HOST = serverUrl.hostname === 'localhost' ? '127.0.0.1' : serverUrl.hostname;
export const STACK_PORTS = getPorts(Number(serverUrl.port) - (Number(serverUrl.port) % PORT_RANGE_SIZE));
export const FAKES_URL = `http://${STACK_HOST}:${STACK_PORTS.fakes}`;

export async function callControlApi<Result>(path: string, body?: object): Promise<Result> {
  const init = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(`${FAKES_URL}/control/${path}`, init)).json();
}
