import { z } from 'zod';

import { formatNumber } from '../format';
import { MAX_NOTE_LENGTH, MAX_POINTS } from '../records';

const RANGE_MESSAGE = `Enter a number from 0 to ${formatNumber(MAX_POINTS)}.`;
const DIGITS_PATTERN = /^(\d+|\d{1,3}([, '’]\d{3})+)$/;

type ParsedPoints = { points: number } | { error: string };

/** Reads `2600`, `2,600`, `2 600` and `2,600 pts`. It rejects text with more than one reading. */
export function parsePoints(input: string): ParsedPoints {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace(/\s*(pts?|points?)$/i, '');
  if (/^\d[\d, ]*\.[\d.]*$/.test(text)) {
    return { error: 'Points are whole numbers. Leave out the decimal point.' };
  }
  if (!DIGITS_PATTERN.test(text)) {
    const hasStraySeparator = /^\d[\d, ]*$/.test(text);
    return {
      error: hasStraySeparator ? 'Check the commas and spaces, as in 2,600.' : RANGE_MESSAGE,
    };
  }
  const points = Number(text.replace(/\D/g, ''));
  return points > MAX_POINTS ? { error: RANGE_MESSAGE } : { points };
}

function transformPoints(text: string, context: z.RefinementCtx): number {
  const result = parsePoints(text);
  if ('points' in result) return result.points;
  context.addIssue({ code: 'custom', message: result.error });
  return z.NEVER;
}

export const pointsFieldSchema = z.string().transform(transformPoints);

/** An empty field gives null. */
export const optionalPointsFieldSchema = z
  .string()
  .transform((text, context) => (text.trim() === '' ? null : transformPoints(text, context)));

export const noteFieldSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Keep it to ${formatNumber(MAX_NOTE_LENGTH)} characters or fewer.`);
