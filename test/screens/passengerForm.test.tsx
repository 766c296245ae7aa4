import { fireEvent, screen } from '@testing-library/react-native';
import { createPassenger } from '../../dev/sample/party';
import { collections, writeDocument } from './support/fakeDocuments';
import { advanceTimers, renderApp } from './support/renderApp';

const PASSENGER = createPassenger(0, { idType: 'voter', idNumber: 'ABC1234567', idDocumentId: 'file-1' });

test.each([
  ['abc 1234567', 'file-1'],
  ['XYZ7654321', null],
])('saving the ID number %s leaves the ID file %s', async (idNumber, idDocumentId) => {
  collections.passengers = { [PASSENGER.id]: { ...PASSENGER, userId: 'user-1' } };
  await renderApp('/profile');
  fireEvent.press(screen.getByText(PASSENGER.name));
  await advanceTimers();
  fireEvent.changeText(screen.getByLabelText('ID number'), idNumber);
  fireEvent.press(screen.getByLabelText(/^Save/));
  await advanceTimers();
  expect(writeDocument).toHaveBeenCalledWith(
    'passengers',
    PASSENGER.id,
    expect.objectContaining({ idDocumentId }),
  );
});
