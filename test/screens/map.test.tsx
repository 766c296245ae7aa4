import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createAppIdentityHeaders } from '@/lib/device/appIdentity';
import { setEnvironment } from '@/core/server/environment';
import { fetchTileSource } from '@/core/trail/mapTiles';
import NativeMap from '@/features/map/NativeMap';

jest.mock('expo-application', () => ({ applicationId: 'app.sholapass' }));

const BOUNDS = [77.1, 10, 77.2, 10.1];
const HEADERS = { 'X-Identity': 'app.sholapass' };

beforeEach(() => setEnvironment({ mapTiles: { url: '', key: 'key', headers: HEADERS } }));

test('the identity headers name the app as its platform requires', () => {
  expect(createAppIdentityHeaders(' da:39:a3 ')).toEqual(
    Platform.select({
      android: { 'X-Android-Package': 'app.sholapass', 'X-Android-Cert': 'DA39A3' },
      ios: { 'X-Ios-Bundle-Identifier': 'app.sholapass' },
    }),
  );
});

test('the session and viewport requests carry the identity headers', async () => {
  globalThis.fetch = jest.fn(async () => ({ json: async () => ({ session: 'id', copyright: 'Google' }) }));
  await fetchTileSource(BOUNDS, 14);
  expect(jest.mocked(fetch).mock.calls.map(([, { headers }]) => headers)).toMatchObject([HEADERS, HEADERS]);
});

test('the tile requests carry the identity headers', () => {
  render(<NativeMap tileUrlTemplate="tiles" center={{ lat: 10, lon: 77 }} zoom={13} />);
  expect(TransformRequestManager.addHeader).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'X-Identity', value: 'app.sholapass' }),
  );
});
