export { type DeclarationRecord, startDeclarationSync, useDeclarationRecord } from './declarationRecordStore';
