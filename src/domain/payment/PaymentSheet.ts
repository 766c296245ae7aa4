import type { PaymentOrder, PaymentReceipt } from './payment';

export interface PaymentSheet {
  /**
   * Resolves with null if the sheet closes without a receipt. That does not prove that no money moved,
   * so the caller must ask the server. Rejects only if the sheet could not be shown.
   */
  open(order: PaymentOrder, timeoutMs: number): Promise<PaymentReceipt | null>;
}
