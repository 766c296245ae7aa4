import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useDraftStore } from '@/core/booking/draftStore';
import { holdSlot } from '@/core/booking/holdActions';
import { FUTURE_SLOT } from '../../support/builders';
import { collections, connection, notifyListeners } from './fakeFirestore';
import { advanceTimers, renderApp } from './renderApp';

/** An open sheet or a pushed screen is last in the tree, so the last match takes precedence. */
export async function tap(label: string | RegExp, container = screen) {
  fireEvent.press(container.getAllByLabelText(label).at(-1));
  await advanceTimers();
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryAllByText(text, { exact: false }).length).toBe(0);
}

/** Delivers the current `collections` to the app's listeners. */
export async function publishCollections() {
  await act(async () => notifyListeners());
  await advanceTimers();
}

export function setOnline(isOnline: boolean) {
  connection.isOnline = isOnline;
  return publishCollections();
}

/** Opens a booking step with `passengers` in the draft, and a hold of `count` on `slot`. */
export async function openBookingStep(
  urlPath: string,
  passengers,
  { count = passengers.length, slot = FUTURE_SLOT } = {},
) {
  collections.bookings = {};
  await renderApp(urlPath);
  await act(async () => {
    await holdSlot(slot.id, count);
    await useDraftStore.update({ passengers });
  });
  await advanceTimers();
}

export async function fillPassenger({ name, age, idNumber = '2341 2341 2346' }) {
  fillField('Full name', name);
  fillField('Age', String(age));
  fillField('ID number', idNumber);
  await tap('Female');
}

export function chooseAnswer(question: string, answer: 'Yes' | 'No') {
  return tap(answer, within(screen.getByLabelText(question)));
}
