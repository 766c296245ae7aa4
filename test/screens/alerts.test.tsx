import { screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '@/domain/common/query';
import { NOW } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { expectText, tap } from './support/interactions';
import { renderApp } from './support/renderApp';
import { NOTICE } from './support/sampleState';

test.each([
  ['Critical', NOW + 60_000],
  ['Ended', NOW],
])('a critical notice is labelled %s when it ends at %i', async (expected, endsAt) => {
  collections.notices = { [NOTICE.id]: { ...NOTICE, severity: 'critical', endsAt } };
  await renderApp('/alerts');
  expect(screen.getByText(new RegExp(`^${expected} · Wildlife · `))).toBeOnTheScreen();
});

test('My trips lists an alert that is older than a whole page of notices', async () => {
  collections.alerts.alert.createdAt = NOTICE.notifiedAt - 1;
  for (let index = 0; index < PAGE_SIZE; index++)
    collections.notices[index] = { ...NOTICE, id: `notice-${index}` };
  await renderApp('/alerts');
  await tap('My trips');
  expectText('Booking confirmed');
});
