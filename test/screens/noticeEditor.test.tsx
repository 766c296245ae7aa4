import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, getEndOfDay, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { NOW } from '../support/builders';
import { listCalls } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectText, tap } from './support/interactions';
import { advanceTimers, renderApp } from './support/renderApp';
import { NOTICE } from './support/sampleState';

function openEditor(overrides = {}) {
  collections.notices = { [NOTICE.id]: { ...NOTICE, ...overrides } };
  return renderApp(`/admin/notice-editor?noticeId=${NOTICE.id}`, 'admin');
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

/** Returns the content that the editor sent to the server. */
async function saveChanges() {
  pressControl('Save changes');
  await advanceTimers();
  return listCalls('saveNotice')[0].content;
}

test("typing another location removes a landmark's pin", async () => {
  await openEditor();
  pressControl(SAMPLE_TREK.landmarks[0].name);
  fireEvent.changeText(screen.getByLabelText('Place name'), 'The old bridge');
  expect((await saveChanges()).sighting.coordinates).toBeNull();
});

test('typing a location keeps a pin that was tapped on the route', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Place name'), 'The old bridge');
  expect((await saveChanges()).sighting.coordinates).toEqual(NOTICE.sighting.coordinates);
});

test('changing the type and back restores the sighting', async () => {
  await openEditor();
  pressControl('Safety');
  pressControl('Wildlife');
  expect((await saveChanges()).sighting).toEqual(NOTICE.sighting);
});

test('"At midnight" means tonight for a notice that started yesterday', async () => {
  await openEditor({ startsAt: NOW - DAY_MS });
  pressControl('At midnight');
  expect((await saveChanges()).endsAt).toBe(getEndOfDay(NOW) - 1);
});

test('publishing a notice that starts tomorrow opens the Coming list', async () => {
  await renderApp('/admin/notice-editor', 'admin');
  pressControl('Lightning');
  pressControl('Tomorrow');
  pressControl('Publish');
  await advanceTimers();
  expect(screen.getByLabelText('Coming')).toBeChecked();
});

test('the editor leads from a closure notice to closing dates', async () => {
  await renderApp('/admin/notice-editor', 'admin');
  await tap('Closure');
  expectText('A closure notice alone stops no sales');
  await tap('Close dates');
  expectText('Preview closure');
});

test('"Just now" follows the clock while the editor is open', async () => {
  await openEditor();
  jest.setSystemTime(NOW + 2 * HOUR_MS);
  await advanceTimers(MINUTE_MS);
  await tap('Just now');
  expect((await saveChanges()).sighting.seenAt).toBeGreaterThanOrEqual(NOW + 2 * HOUR_MS);
});

test('a notice that ends during an edit is copied with what was typed', async () => {
  await openEditor({ endsAt: NOW + MINUTE_MS });
  fireEvent.changeText(screen.getByLabelText('Place name'), 'The old bridge');
  await advanceTimers(2 * MINUTE_MS);
  await tap('Copy as a new notice');
  await tap('Publish');
  expect(listCalls('saveNotice')).toMatchObject([
    { baseRevision: 0, content: { sighting: { locationName: 'The old bridge' } } },
  ]);
});
