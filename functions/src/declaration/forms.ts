import { AppError } from '@/domain/common/errors';
import { CURRENT_FORM_ID, type DeclarationForm, type FormContent } from '@/domain/declaration';
import { recordAudit } from '../account';
import { computeSha256 } from '../common/hashing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { INITIAL_FORM } from './initialForm';

function hashForm({ waiverKeyPoints, waiverText, questions }: FormContent): string {
  const questionRows = questions.map(({ id, text, reason, advice, isBlocking }) => [
    id,
    text,
    reason,
    advice,
    isBlocking,
  ]);
  return computeSha256(JSON.stringify([waiverKeyPoints, waiverText, questionRows]));
}

function insertForm(unit: UnitOfWork, content: FormContent, version: number): DeclarationForm {
  const form = { ...content, version, hash: hashForm(content), publishedAt: unit.now };
  unit.set('declarationForms', String(version), form);
  unit.set('declarationForms', CURRENT_FORM_ID, form);
  return form;
}

export async function createInitialForm(unit: UnitOfWork): Promise<void> {
  if (!(await unit.find('declarationForms', CURRENT_FORM_ID))) insertForm(unit, INITIAL_FORM, 1);
}

export const publishForm: Handler<'publishForm'> = ({ database }, { baseVersion, content }, caller) =>
  database.runAtomic(async (unit) => {
    const current = await unit.get('declarationForms', CURRENT_FORM_ID);
    if (current.hash === hashForm(content)) {
      if (current.version === baseVersion) throw new AppError('form_unchanged');
      return current;
    }
    if (current.version !== baseVersion) throw new AppError('edit_conflict');
    recordAudit(unit, caller, 'form_published', `Version ${current.version + 1}`);
    return insertForm(unit, content, current.version + 1);
  });
