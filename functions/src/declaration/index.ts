export { createInitialForm, publishForm } from './forms';
export { readDeclarations, recordDeclarations, updateHealthAnswers } from './records';
