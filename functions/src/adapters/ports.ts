import type { Weather } from '@/domain/trail';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; cid: string; content: Buffer }[];
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface Sms {
  to: string;
  text: string;
  /** DLT entity and template IDs, keyed by the gateway's parameter names. */
  metadata: Record<string, string>;
  /** Receives delivery reports. It must have a query string, to which the gateway's `status` is appended. */
  reportUrl: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export interface ProcessorPayment {
  id: string;
  amount: number;
  refundedAmount: number;
  currency: string;
  status: 'created' | 'authorized' | 'captured' | 'refunded' | 'failed';
}

export interface ProcessorRefund {
  id: string;
  amount: number;
  status: 'pending' | 'processed' | 'failed';
  /** The ID of the document in `refunds`, or null for a refund made outside this system. */
  reference: string | null;
}

export interface PaymentEvent {
  orderId: string;
}

export interface PaymentProcessor {
  getPublicKeyId(): string;
  /** Returns the order ID. */
  createOrder(amount: number, bookingId: string): Promise<string>;
  isOrderPaid(orderId: string): Promise<boolean>;
  listPayments(orderId: string): Promise<ProcessorPayment[]>;
  capturePayment(payment: ProcessorPayment): Promise<ProcessorPayment>;
  listRefunds(paymentId: string): Promise<ProcessorRefund[]>;
  createRefund(request: {
    paymentId: string;
    amount: number;
    reference: string;
    idempotencyKey: string;
  }): Promise<ProcessorRefund>;
  isReceiptAuthentic(orderId: string, paymentId: string, signature: string): boolean;
  /** Throws `signature_invalid` unless `signature` authenticates `body`. Returns null for unused events. */
  parseWebhook(body: Buffer, signature: string): PaymentEvent | null;
}

export interface WeatherSource {
  fetchWeather(location: {
    lat: number;
    lon: number;
    altitudeM: number;
  }): Promise<Omit<Weather, 'fetchedAt'>>;
}
