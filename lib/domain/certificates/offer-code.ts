export interface OfferCode {
  /** The canonical spelling: `2607C05`, or `2607C` when the text names only a chart. */
  text: string;
  chartId: string;
  /** Null when the text names only a chart. */
  tierId: string | null;
}

// A digit position also accepts the letter O.
const CODE_PATTERN = /^([\dO]{4})(CHN|[A-Z])(?:([\dO]{2})([A-Z]?)|(VIP\d))?$/;
const YEAR_MONTH_PATTERN = /^\d\d(0[1-9]|1[0-2])$/;
const SEPARATOR_PATTERN = /%[\dA-F]{2}|[^A-Z\d]/;

function toDigits(text: string): string {
  return text.replaceAll('O', '0');
}

function parseToken(token: string): OfferCode | null {
  const [, prefix = '', series = '', tierNumber = '', tierSuffix = '', vipTierId] =
    CODE_PATTERN.exec(token) ?? [];
  const yearMonth = toDigits(prefix);
  if (!YEAR_MONTH_PATTERN.test(yearMonth)) return null;

  const chartId = yearMonth + series;
  const tierId = vipTierId ?? toDigits(tierNumber) + tierSuffix;
  return { text: chartId + tierId, chartId, tierId: tierId === '' ? null : tierId };
}

/** Parses `text` as one code in any letter case, ignoring spaces and punctuation. */
function parseOfferCode(text: string): OfferCode | null {
  return parseToken(text.toUpperCase().split(SEPARATOR_PATTERN).join(''));
}

/** Also finds a code inside a URL or a sentence, where a full code wins over a chart id. */
export function findOfferCode(text: string): OfferCode | null {
  const tokens = text.toUpperCase().split(SEPARATOR_PATTERN);
  const codes = [parseOfferCode(text), ...tokens.map(parseToken)].filter((code) => code !== null);
  return codes.find(({ tierId }) => tierId !== null) ?? codes[0] ?? null;
}

/** The text to store on a certificate, which also takes a code that names no chart. */
export function normalizeOfferCode(text: string): string {
  const code = text.includes('://') ? findOfferCode(text) : parseOfferCode(text);
  return code?.text ?? text.trim().toUpperCase();
}
