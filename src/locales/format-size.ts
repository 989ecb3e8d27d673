import { getLocale } from './locale';

// Decimal units, as both systems' storage settings show them.
const KILOBYTE = { name: 'kB', sizeBytes: 1e3 };
const LARGER_UNITS = [
  { name: 'TB', sizeBytes: 1e12 },
  { name: 'GB', sizeBytes: 1e9 },
  { name: 'MB', sizeBytes: 1e6 },
];

/** "3.4 GB", "41 GB" or "870 MB", with a no-break space. */
export function formatSize(sizeBytes: number): string {
  // The factor keeps 999.7 MB from rounding to "1,000 MB".
  const unit = LARGER_UNITS.find((larger) => sizeBytes >= larger.sizeBytes * 0.9995) ?? KILOBYTE;
  const value = sizeBytes / unit.sizeBytes;
  const digitCount = unit !== KILOBYTE && value < 9.95 ? 1 : 0;
  const text = value.toLocaleString(getLocale().languageTag, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return `${text}\u00a0${unit.name}`;
}
