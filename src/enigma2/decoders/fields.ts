import { z } from 'zod';

const TRUE_VALUES: unknown[] = [true, 'true', 'True', 1, '1'];
// The year 2286. Date formatters throw on values far beyond it.
const MAX_UNIX_TIME_SEC = 1e10;

// XML carries every value as text, and Python prints a missing one as `None`. A bad value in one
// of these fields never drops its row.

export const textField = z
  .string()
  .default('')
  .catch(({ input }) => toText(input));

/** 0 when the value is missing or not a number. */
export const numberField = z.coerce.number().default(0).catch(0);

export const booleanField = z
  .unknown()
  .optional()
  .transform((value) => TRUE_VALUES.includes(value));

/** Unix seconds. Unlike the fields above, it fails on a bad value. */
export const unixTimeSchema = z.coerce.number().positive().max(MAX_UNIX_TIME_SEC);

export function toPositiveOrNull(value: number): number | null {
  return value > 0 ? value : null;
}

export function toTextOrNull(text: string): string | null {
  return text === '' || text === 'None' || text === 'N/A' ? null : text;
}

function toText(value: unknown): string {
  return typeof value === 'number' ? String(value) : '';
}
