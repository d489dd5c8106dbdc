const integerFormat = new Intl.NumberFormat('en-US');
const centsFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** `2,600` */
export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** `$1,200` or `$1,200.50` */
export function formatUsd(amount: number): string {
  return `$${(Number.isInteger(amount) ? integerFormat : centsFormat).format(amount)}`;
}

/** `1 night` or `7 nights` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `+400`, `−380` or `0` */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}
