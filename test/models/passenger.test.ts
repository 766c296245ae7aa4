import { describe, expect, test } from 'vitest';
import { isIdFileApplicable } from '@/domain/party/idDocument';
import { hasAadhaarChecksumError } from '@/domain/party/idNumber';
import { findPartyProblems, requiresIdDocument } from '@/domain/party/passenger';
import { createPassengerFormSchema, passengerSchema } from '@/domain/party/passengerSchema';
import { createParty, createPassenger } from '../../dev/sample/party';

function parsePassenger(overrides) {
  return passengerSchema.safeParse(createPassenger(0, overrides));
}

function listProblemCodes(passengers, heldCount = passengers.length) {
  return findPartyProblems(passengers, heldCount).map((problem) => problem.code);
}

describe('passengerSchema', () => {
  test.each([
    [9, false],
    [10, true],
    [65, true],
    [66, false],
  ])('age %i is valid: %s', (age, expected) => {
    expect(parsePassenger({ age }).success).toBe(expected);
  });

  test.each(['Selvam', "K. P. D'Souza", 'അര്\u200dജുന്\u200d', '山田太郎', 'Zoë O’Brien'])(
    'keeps the name %s intact',
    (name) => {
      expect(parsePassenger({ name: ` ${name} ` }).data.name).toBe(name);
    },
  );

  test('keeps only the last four digits of an Aadhaar', () => {
    expect(parsePassenger({ idNumber: '2341 2341-2346' }).data.idNumber).toBe('XXXXXXXX2346');
  });

  test.each([
    ['aadhaar', '2341 2341 234'],
    ['passport', 'A1234'],
    ['passport', 'A123456789'],
    ['voter', 'unknown'],
    ['voter', '2341 2341 2346'],
    ['license', 'XXXXXXXX2346'],
  ])('rejects the %s number %j', (idType, idNumber) => {
    expect(parsePassenger({ idType, idNumber }).error.issues[0].path).toEqual(['idNumber']);
  });

  test('reports the ID number together with other invalid fields', () => {
    const { issues } = parsePassenger({ gender: undefined, idNumber: '1' }).error;
    expect(issues.map((issue) => issue.path[0])).toEqual(['gender', 'idNumber']);
  });

  test('the form rejects a masked Aadhaar that the user typed', () => {
    expect(createPassengerFormSchema(undefined).safeParse(createPassenger(0)).success).toBe(false);
  });

  test('the form accepts the masked Aadhaar that it stored earlier', () => {
    expect(createPassengerFormSchema('XXXXXXXX2346').safeParse(createPassenger(0)).success).toBe(true);
  });
});

test.each([
  ['2341 2341 2346', false],
  ['2341 2341 2347', true],
  ['2341', false],
])('hasAadhaarChecksumError(%j) is %s', (text, expected) =>
  expect(hasAadhaarChecksumError(text)).toBe(expected),
);

test.each([
  ['IN', 'aadhaar', false],
  ['IN', 'passport', false],
  ['IN', 'voter', true],
  ['IN', 'license', true],
  ['DE', 'passport', true],
] as const)('nationality %s with %s requires an upload: %s', (nationality, idType, expected) => {
  expect(requiresIdDocument({ nationality, idType })).toBe(expected);
});

describe('findPartyProblems', () => {
  test('requires an adult with a 17-year-old', () => {
    expect(listProblemCodes([createPassenger(0, { age: 17 })])).toEqual(['adult_missing']);
  });

  test('accepts an 18-year-old as the adult', () => {
    expect(listProblemCodes([createPassenger(0, { age: 10 }), createPassenger(1, { age: 18 })])).toEqual([]);
  });

  test('detects the same person under two IDs', () => {
    expect(listProblemCodes([createPassenger(0), createPassenger(0, { id: 'copy' })])).toEqual([
      'duplicate_passenger',
    ]);
  });

  test('requires as many passengers as are held', () => {
    expect(listProblemCodes([createPassenger(0)], 2)).toEqual(['count_mismatch']);
  });
});

describe('an uploaded ID file', () => {
  const OWNER = { name: 'Asha Nair', idType: 'voter', idNumber: 'ABC1234567' };

  test.each([
    ['a corrected spelling', { name: 'Asha Nayar' }, true],
    ['another name', { name: 'Ravi Menon' }, false],
    ['another number', { idNumber: 'ABC7654321' }, false],
    ['another type', { idType: 'passport' }, false],
  ])('after %s', (_, changes, expected) => {
    expect(isIdFileApplicable(OWNER, { ...OWNER, ...changes })).toBe(expected);
  });
});

test('one passport cannot be booked twice in a party', () => {
  const party = createParty(2).map((passenger) => ({
    ...passenger,
    idType: 'passport',
    idNumber: 'Z1234567',
  }));
  expect(findPartyProblems(party, 2)).toMatchObject([{ code: 'duplicate_passenger' }]);
});

test('a foreign national cannot use a voter ID', () => {
  const passenger = createPassenger(0, { nationality: 'DE', idType: 'voter', idDocumentId: 'file-1' });
  expect(findPartyProblems([passenger], 1)).toMatchObject([{ code: 'id_type_not_allowed' }]);
});
