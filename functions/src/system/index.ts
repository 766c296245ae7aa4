export { reportError } from './errorReports';
export { createAdministrator } from './installation';
