import { screen } from '@testing-library/react-native';
import { NOW } from '../support/builders';
import { collections } from './support/fakeFirestore';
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
