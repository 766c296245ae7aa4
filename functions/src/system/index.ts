export { reportError } from './errorReports';
export { inspectDeployment } from './inspection';
export { createAdministrator } from './installation';
