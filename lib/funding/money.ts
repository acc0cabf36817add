const MINUS_SIGN = '\u2212';

/** Gives "$1,250.00" or "−$250.00". */
export function formatMoney(cents: number): string {
  const amount = (Math.abs(cents) / 100).toLocaleString('en', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return `${cents < 0 ? MINUS_SIGN : ''}$${amount}`;
}
