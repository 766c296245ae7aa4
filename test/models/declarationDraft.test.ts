import { expect, test } from 'vitest';
import { findDeclarationProblems } from '@/domain/declaration/declaration';
import {
  buildSubmission,
  EMPTY_DECLARATION_DRAFT,
  fromHealthStatement,
  getAcceptanceKey,
  getDraftStatement,
} from '@/domain/declaration/declarationDraft';
import { getIdentityKey } from '@/domain/party/passenger';
import { createPassenger, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { FORM } from '../support/builders';

const PASSENGER = createPassenger(0);
const COMPLETE_DRAFT = {
  signerId: null,
  acceptanceKey: getAcceptanceKey(FORM, [PASSENGER], EMPTY_DECLARATION_DRAFT),
  statementsByIdentity: {
    [getIdentityKey(PASSENGER)]: {
      ...getDraftStatement(EMPTY_DECLARATION_DRAFT, PASSENGER),
      ...fromHealthStatement(FORM.questions, { answers: NEGATIVE_ANSWERS, rescuerNote: 'Outdated note' }),
    },
  },
};

function listProblemCodes(form, passengers) {
  return findDeclarationProblems(form, passengers, buildSubmission(form, passengers, COMPLETE_DRAFT)).map(
    ({ code }) => code,
  );
}

test('a complete draft has no problems', () => {
  expect(listProblemCodes(FORM, [PASSENGER])).toEqual([]);
});

test('changing who a passenger is voids their answers and the acceptance', () => {
  expect(listProblemCodes(FORM, [{ ...PASSENGER, name: 'Someone Else' }])).toEqual([
    'unanswered',
    'waiver_not_accepted',
  ]);
});

test('a new waiver needs only a new acceptance', () => {
  expect(listProblemCodes({ ...FORM, version: 2, waiverText: 'New text' }, [PASSENGER])).toEqual([
    'waiver_not_accepted',
  ]);
});

test('a reworded question loses its answer while the others keep theirs', () => {
  const questions = FORM.questions.map((question) =>
    question.id === 'asthma' ? { ...question, text: 'Any lung condition?' } : question,
  );
  const [statement] = buildSubmission(
    { ...FORM, version: 2, questions },
    [PASSENGER],
    COMPLETE_DRAFT,
  ).statements;
  expect(statement.answers).toEqual({ ...NEGATIVE_ANSWERS, asthma: undefined });
});

test('a note is not submitted when every answer is no', () => {
  expect(buildSubmission(FORM, [PASSENGER], COMPLETE_DRAFT).statements[0].rescuerNote).toBe('');
});
