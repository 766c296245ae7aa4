export { FORMAT_1_TASK_HANDLERS } from './format1Tasks';
export { migrateDocuments } from './migrateDocuments';
