import { formatBookingId } from '@/domain/common/bookingId';
import { renderDocument, renderTable, renderText } from '@/domain/common/printDocument';
import {
  type Declaration,
  type DeclarationRecord,
  getQuestions,
  listAffirmedQuestions,
  listLatestRevisions,
  type Question,
} from '@/domain/declaration';
import { deviceFiles } from '@/lib/device/files';
import {
  describeAcceptance,
  describeResponsibleAdult,
  describeRevision,
  PRIVATE_ANSWERS_TEXT,
} from './describeDeclaration';

function renderDeclaration(questions: readonly Question[], declaration: Declaration): string[] {
  const { answers, rescuerNote, erasedAt } = declaration;
  const paragraphs = [
    ...listAffirmedQuestions(questions, answers).map(({ text, advice }) => `${text} ${advice}`),
    rescuerNote && `Note for rescuers: ${rescuerNote}`,
    describeResponsibleAdult(declaration) ?? '',
  ];
  return [
    renderText('h3', declaration.passengerName),
    renderText('p', describeRevision(declaration)),
    erasedAt === null
      ? renderTable(questions.map(({ id, text }) => [text, answers[id] ? 'Yes' : 'No']))
      : renderText('p', 'The health answers have been erased.'),
    ...paragraphs.filter(Boolean).map((paragraph) => renderText('p', paragraph)),
  ];
}

export function exportDeclarationPdf(
  bookingId: string,
  { forms, declarations, privatePassengerIds }: DeclarationRecord,
): Promise<void> {
  const title = `Declarations ${formatBookingId(bookingId)}`;
  const html = renderDocument(title, [
    renderText('h1', title),
    ...declarations
      .filter(({ passengerId }) => !privatePassengerIds.includes(passengerId))
      .flatMap((declaration) => renderDeclaration(getQuestions(forms, declaration), declaration)),
    ...listLatestRevisions(declarations)
      .filter(({ passengerId }) => privatePassengerIds.includes(passengerId))
      .flatMap(({ passengerName }) => [
        renderText('h3', passengerName),
        renderText('p', PRIVATE_ANSWERS_TEXT),
      ]),
    ...forms.flatMap((form) => [
      renderText('h2', 'Waiver'),
      renderText('p', form.waiverKeyPoints),
      renderText('p', form.waiverText),
      renderText('h3', describeAcceptance(form, declarations)),
      renderText('p', `Form version ${form.version}. SHA-256 of its text: ${form.hash}`),
    ]),
  ]);
  return deviceFiles.exportPdf(title, html);
}
