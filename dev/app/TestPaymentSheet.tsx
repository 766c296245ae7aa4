import { create } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { formatRupees } from '@/domain/common/money';
import type { PaymentOrder, PaymentReceipt } from '@/domain/payment/payment';
import type { PaymentSheet } from '@/domain/payment/PaymentSheet';
import { callControlApi } from './stackAddress';

interface SheetRequest {
  order: PaymentOrder;
  resolve: (receipt: PaymentReceipt | null) => void;
}

const useSheetRequest = create<{ request: SheetRequest | null }>(() => ({ request: null }));

export const testPaymentSheet: PaymentSheet = {
  open: (order) => new Promise((resolve) => useSheetRequest.setState({ request: { order, resolve } })),
};

async function closeSheet(status?: 'captured' | 'failed' | 'created'): Promise<void> {
  const { request } = useSheetRequest.getState();
  if (!request) return;
  useSheetRequest.setState({ request: null });
  const payment =
    status && callControlApi<PaymentReceipt | null>('payments', { orderId: request.order.orderId, status });
  request.resolve((await payment?.catch(() => null)) ?? null);
}

export function TestPaymentSheetHost() {
  const order = useSheetRequest((state) => state.request?.order);
  if (!order) return null;
  return (
    <Sheet title="Test payment" onClose={() => closeSheet()}>
      <DetailRow label={order.description} value={formatRupees(order.amount)} />
      <AppText variant="caption">No money moves. A hanging payment succeeds after 20 seconds.</AppText>
      <Button label="Succeed" onPress={() => closeSheet('captured')} />
      <Button label="Fail" variant="outlined" isDestructive onPress={() => closeSheet('failed')} />
      <Button label="Hang" variant="outlined" onPress={() => closeSheet('created')} />
    </Sheet>
  );
}
