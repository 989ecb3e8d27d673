const SPACE_MARGIN_PERCENT = 110;

/** The free space that a transfer of `sizeBytes` needs before it starts. */
export function getRequiredBytes(sizeBytes: number): number {
  return Math.ceil((sizeBytes * SPACE_MARGIN_PERCENT) / 100);
}
