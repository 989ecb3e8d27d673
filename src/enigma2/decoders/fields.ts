import { z } from 'zod';

// XML carries every value as text, and Python prints a missing one as `None`. A bad value in one
// of these fields never drops its row.

export const textField = z
  .string()
  .default('')
  .catch(({ input }) => toText(input));

/** 0 when the value is missing or not a number. */
export const numberField = z.coerce.number().default(0).catch(0);

/** Receivers send `true`, `"true"`, `True` and `1`. */
export const booleanField = z
  .unknown()
  .optional()
  .transform((value) => /^(?:true|1)$/i.test(String(value)));

export function toPositiveOrNull(value: number): number | null {
  return value > 0 ? value : null;
}

export function toTextOrNull(text: string): string | null {
  return text === '' || text === 'None' || text === 'N/A' ? null : text;
}

function toText(value: unknown): string {
  return typeof value === 'number' ? String(value) : '';
}
