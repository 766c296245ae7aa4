export { buildFunctions } from './buildFunctions';
