import { createHmac, randomBytes } from 'node:crypto';
import { PAYMENT_CREDENTIALS } from '../settings';
import { FakeWebhooks } from './FakeWebhooks';

type PaymentStatus = 'created' | 'authorized' | 'captured' | 'refunded' | 'failed';
type RefundStatus = 'pending' | 'processed' | 'failed';

export interface FakePayment {
  id: string;
  order_id: string;
  amount: number;
  amount_refunded: number;
  currency: string;
  status: PaymentStatus;
  /** The part of the order that the payment covers: its amount, plus an offer's discount, less a customer's fee. */
  coveredAmount?: number;
}

export interface FakeRefund {
  id: string;
  payment_id: string;
  amount: number;
  status: RefundStatus;
  notes: object;
  idempotencyKey?: string;
}

export interface ProcessorState {
  orders: Record<string, { id: string; amount: number; currency: string }>;
  payments: Record<string, FakePayment>;
  refunds: FakeRefund[];
}

const LOW_BALANCE_REFUSAL = 'Your account does not have enough balance to carry out the refund operation.';

export class BadRequestError extends Error {}

function createId(prefix: string): string {
  return `${prefix}_${randomBytes(7).toString('hex')}`;
}

/** The ledger and fault injection of a Razorpay-compatible payment processor. */
export class FakeProcessor {
  state: ProcessorState = { orders: {}, payments: {}, refunds: [] };
  readonly webhooks = new FakeWebhooks();
  /** Each entry fails one API request. With `isApplied`, the request takes effect before it fails. */
  readonly faults: { status: number; isApplied?: boolean }[] = [];
  isRefusingRefunds = false;
  refundRefusal = LOW_BALANCE_REFUSAL;
  initialRefundStatus: RefundStatus = 'processed';

  reset(): void {
    this.state = { orders: {}, payments: {}, refunds: [] };
    this.faults.length = 0;
    this.isRefusingRefunds = false;
    this.refundRefusal = LOW_BALANCE_REFUSAL;
    this.initialRefundStatus = 'processed';
    this.webhooks.reset();
  }

  createOrder(amount: number, currency: string) {
    if (!Number.isInteger(amount) || amount < 100) throw new BadRequestError(`Invalid amount: ${amount}`);
    const order = { id: createId('order'), amount, currency };
    this.state.orders[order.id] = order;
    return order;
  }

  getOrder(orderId: string) {
    const order = this.state.orders[orderId];
    if (!order) throw new BadRequestError('The id provided does not exist');
    const attempts = this.listPayments().filter((payment) => payment.order_id === orderId);
    const isPaid = attempts.some(
      ({ status, coveredAmount }) =>
        ['captured', 'refunded'].includes(status) && coveredAmount === order.amount,
    );
    const unpaidStatus = attempts.length > 0 ? 'attempted' : 'created';
    return { ...order, status: isPaid ? 'paid' : unpaidStatus };
  }

  getPayment(paymentId: string): FakePayment {
    const payment = this.state.payments[paymentId];
    if (!payment) throw new BadRequestError('The id provided does not exist');
    return payment;
  }

  listPayments(): FakePayment[] {
    return Object.values(this.state.payments);
  }

  /** Simulates a customer's payment attempt and returns the checkout receipt. */
  createPayment(
    orderId: string,
    {
      status = 'captured',
      amount,
      discount = 0,
      fee = 0,
    }: { status?: PaymentStatus; amount?: number; discount?: number; fee?: number } = {},
  ) {
    const order = this.state.orders[orderId];
    if (!order) throw new BadRequestError(`Unknown order: ${orderId}`);
    const id = createId('pay');
    this.state.payments[id] = {
      ...order,
      id,
      order_id: orderId,
      amount: (amount ?? order.amount) - discount + fee,
      coveredAmount: amount ?? order.amount,
      amount_refunded: 0,
      status,
    };
    this.setPaymentStatus(id, status);
    const signature = createHmac('sha256', PAYMENT_CREDENTIALS.keySecret)
      .update(`${orderId}|${id}`)
      .digest('hex');
    return { paymentId: id, signature };
  }

  setPaymentStatus(paymentId: string, status: PaymentStatus): FakePayment {
    const payment = Object.assign(this.getPayment(paymentId), { status });
    if (status !== 'created') this.webhooks.emit(`payment.${status}`, { payment: { entity: payment } });
    return payment;
  }

  capturePayment(paymentId: string, amount: number): FakePayment {
    const payment = this.getPayment(paymentId);
    if (payment.status !== 'authorized' || amount !== payment.amount) {
      throw new BadRequestError(`Cannot capture ${amount} of a payment with status ${payment.status}`);
    }
    return this.setPaymentStatus(paymentId, 'captured');
  }

  createRefund(
    paymentId: string,
    { amount, notes = [] }: { amount: number; notes?: object },
    idempotencyKey?: string,
  ) {
    const replayed =
      idempotencyKey && this.state.refunds.find((refund) => refund.idempotencyKey === idempotencyKey);
    if (replayed) return replayed;

    const payment = this.getPayment(paymentId);
    if (this.isRefusingRefunds) throw new BadRequestError(this.refundRefusal);
    if (payment.status === 'refunded')
      throw new BadRequestError('The payment has been fully refunded already');
    if (payment.status !== 'captured') throw new BadRequestError('The payment status should be captured');
    if (amount < 100) throw new BadRequestError('The amount must be at least INR 1.00');
    if (amount > payment.amount - payment.amount_refunded)
      throw new BadRequestError('The refund amount provided is greater than amount captured');
    const refund: FakeRefund = {
      id: createId('rfnd'),
      payment_id: paymentId,
      amount,
      notes,
      status: 'pending',
      idempotencyKey,
    };
    this.state.refunds.push(refund);
    payment.amount_refunded += amount;
    this.setRefundStatus(refund, this.initialRefundStatus);
    return refund;
  }

  setRefundStatus(refund: FakeRefund, status: RefundStatus): void {
    const payment = this.getPayment(refund.payment_id);
    refund.status = status;
    if (status === 'failed') payment.amount_refunded -= refund.amount;
    payment.status = payment.amount_refunded === payment.amount ? 'refunded' : 'captured';
    const event = status === 'pending' ? 'refund.created' : `refund.${status}`;
    this.webhooks.emit(event, { refund: { entity: refund }, payment: { entity: payment } });
  }
}
