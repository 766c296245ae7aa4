export { refreshData, reportPosition } from './background';
export { startCheckoutRecovery } from './checkoutRecovery';
export { storeOutputDocuments } from './operationOutputs';
export { describeOutboxItem, startOutbox } from './outbox';
export { deleteAccount, signOut, startDeletedAccountCheck } from './signOut';
export { STORAGE_MIGRATIONS } from './storageMigrations';
