import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listCalls } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectNoText, expectText, fillField, tap } from './support/interactions';
import { renderApp } from './support/renderApp';

test("a start time from the system's picker is saved in IST", async () => {
  await renderApp('/admin/pattern', 'admin');
  if (Platform.OS === 'android') await tap('Start time, 8:30 AM');
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getAllByType('DateTimePicker').at(-1).props;
  await act(async () => picker.onValueChange({}, new Date('2000-01-01T03:45:00Z')));
  await tap('Save pattern');
  expect(listCalls('saveDailyPattern')).toMatchObject([
    { pattern: [{ startTime: '06:00' }, { startTime: '09:15' }] },
  ]);
});

test('giving the default role to an administrator asks first', async () => {
  collections.users.other = { id: 'other', role: 'admin', email: 'other@example.com' };
  await renderApp('/admin/staff', 'admin');
  fillField('Mobile number or e-mail', 'Other@example.com');
  await tap('Give role');
  expectText('Demote an administrator?');
  expect(listCalls('setRole')).toEqual([]);
});

test('the confirmation of a role is removed by the next error', async () => {
  await renderApp('/admin/staff', 'admin');
  fillField('Mobile number or e-mail', 'new@example.com');
  await tap('Give role');
  expectText('Done.');
  await tap('Give role');
  expectNoText('Done.');
});
