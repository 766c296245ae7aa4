export { startDeclarationSync, useDeclarationRecord } from './declarationRecordStore';
