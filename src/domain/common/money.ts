import { formatNumber } from './text';

export const PAISE_PER_RUPEE = 100;

export function formatRupees(paise: number): string {
  return `₹${formatNumber(paise / PAISE_PER_RUPEE, paise % PAISE_PER_RUPEE === 0 ? 0 : 2)}`;
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((total, item) => total + item.amount, 0);
}
