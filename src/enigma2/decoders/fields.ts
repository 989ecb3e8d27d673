import { z } from 'zod';

const TRUE_VALUES: unknown[] = [true, 'true', 'True', 1, '1'];
// The year 2286. Date formatters throw on values far beyond it.
const MAX_UNIX_TIME_SEC = 1e10;

// XML carries every value as text, and Python prints a missing one as `None`. A bad value in one
// of these fields never drops its row. They are transforms, because in a compiled schema `catch`
// is ten times slower, and most fields of a channel without EPG data are null.
const anyValue = z.unknown().optional();

export const textField = anyValue.transform(toText);

/** 0 when the value is missing or not a number. */
export const numberField = anyValue.transform(toNumber);

export const booleanField = anyValue.transform((value) => TRUE_VALUES.includes(value));

/** Unix seconds; 0 when the value is missing or out of range. */
export const unixTimeField = anyValue.transform((value) => {
  const timeSec = toNumber(value);
  return timeSec > 0 && timeSec <= MAX_UNIX_TIME_SEC ? timeSec : 0;
});

export function toPositiveOrNull(value: number): number | null {
  return value > 0 ? value : null;
}

export function toTextOrNull(text: string): string | null {
  return text === '' || text === 'None' || text === 'N/A' ? null : text;
}

function toText(value: unknown): string {
  if (typeof value === 'string') return value;
  return typeof value === 'number' ? String(value) : '';
}

function toNumber(value: unknown): number {
  const number = typeof value === 'string' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : 0;
}
