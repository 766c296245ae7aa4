export {
  addRevisions,
  createAdultRevisions,
  createFirstRevision,
  getDeclarationFields,
  getDeclarations,
  getForms,
} from './declarationStore';
export { createInitialForm, publishForm } from './forms';
export { readDeclarations, recordDeclarations, updateHealthAnswers } from './records';
