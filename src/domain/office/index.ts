export { createLedgerCsv, createManifestCsv, createManifestHtml } from './exports';
export {
  type BookingFile,
  type BookingSummary,
  type DayTakings,
  toBookingSummary,
  toSearchTerm,
} from './office';
export { OFFICE_OPERATIONS, type OfficeOutputs, takingsRangeSchema } from './operations';
export { selectMatchingSummaries, selectSlotSummaries } from './queries';
