export { processClosureTask } from './closureProcessing';
export { closeDates, previewClosure, reopenDate } from './closures';
export { closeSlot, reopenSlot } from './slotClosures';
