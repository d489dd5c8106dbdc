const MAX_CODE_POINT = 0x10ffff;

/**
 * Encodes `text` with route-safe characters alone. The router decodes percent escapes more than
 * once, which would corrupt an `&`, `+` or `#` inside a value.
 */
export function encodeRouteParam(text: string): string {
  return Array.from(text, (character) => character.codePointAt(0)?.toString(36)).join('-');
}

/** Reverses `encodeRouteParam`, and skips whatever it could not have written. */
export function decodeRouteParam(param: string): string {
  return param
    .split('-')
    .map((digits) => parseInt(digits, 36))
    .filter((codePoint) => codePoint >= 0 && codePoint <= MAX_CODE_POINT)
    .map((codePoint) => String.fromCodePoint(codePoint))
    .join('');
}
