// `localeCompare` builds a collator on each call, which is very slow in Hermes on Android.
const collator = new Intl.Collator('en');

/** Orders numbers by value, and dates, months and ids by code unit. */
export function compareKeys<T extends string | number>(a: T, b: T): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Orders text that users read, ignoring case and accents. */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}
