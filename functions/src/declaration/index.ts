export {
  addRevisions,
  createAdultRevisions,
  createFirstRevision,
  getDeclarationFields,
  getDeclarations,
  getForms,
} from './declarationStore';
export { createInitialForm, publishForm } from './forms';
export {
  readDeclarations,
  recordDeclarations,
  saveDeclarationChanges,
  setResponsibleAdults,
  updateHealthAnswers,
} from './records';
