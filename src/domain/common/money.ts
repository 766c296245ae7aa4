export const PAISE_PER_RUPEE = 100;

export function formatRupees(paise: number): string {
  const fractionDigits = paise % PAISE_PER_RUPEE === 0 ? 0 : 2;
  const rupees = (paise / PAISE_PER_RUPEE).toLocaleString('en-IN', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `₹${rupees}`;
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((total, item) => total + item.amount, 0);
}
