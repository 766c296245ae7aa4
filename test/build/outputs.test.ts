import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { DEV_PROJECT_ID, DEV_PUBLIC_KEY, DEV_SIGNING_KEY, SAMPLE_CONTACTS } from '../../dev/constants';
import { PAYMENT_CREDENTIALS } from '../../dev/settings';

const DEV_VALUES = [
  DEV_PROJECT_ID,
  DEV_PUBLIC_KEY,
  DEV_SIGNING_KEY,
  ...Object.values(SAMPLE_CONTACTS),
  PAYMENT_CREDENTIALS.keyId,
  'Test payment',
  'Dev panel',
];

function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, String(name)))
    .filter((file) => statSync(file).isFile());
}

test.each(['dist/web', 'dist/android', 'dist/ios', 'functions/lib'])(
  '%s contains nothing from dev/',
  (directory) => {
    const content = Buffer.concat(listFiles(directory).map((file) => readFileSync(file)));
    expect(content.includes('Shola Pass')).toBe(true);
    expect(DEV_VALUES.filter((value) => content.includes(value))).toEqual([]);
  },
);

test('the Android export is smaller than 12 MB', () => {
  expect(listFiles('dist/android').reduce((total, file) => total + statSync(file).size, 0)).toBeLessThan(
    12_000_000,
  );
});
