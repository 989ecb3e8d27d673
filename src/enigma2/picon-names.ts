import { FIELD_INDEX, parseServiceReference } from './service-reference';

const QUALITY_SUFFIX_PATTERN = /\s*(?:fhd|uhd|hd|sd|4k)$/;

/** The file names that a channel's picon can have, in Enigma2's lookup order. */
export function listPiconFileNames(serviceRef: string, channelName: string): string[] {
  const baseNames = [...listReferenceNames(serviceRef), ...listChannelNames(channelName)];
  return [...new Set(baseNames)].filter(Boolean).map((baseName) => `${baseName}.png`);
}

function listReferenceNames(serviceRef: string): string[] {
  const fields = parseServiceReference(serviceRef)?.numericFields;
  if (!fields) return [];
  const namespace = fields[FIELD_INDEX.namespace] ?? '';
  const replacements: [index: number, value: string][] = [
    [FIELD_INDEX.namespace, namespace.replace(/.{4}$/, '0000')],
    [FIELD_INDEX.type, '1'],
    [FIELD_INDEX.serviceType, '1'],
  ];
  const names = [fields.join('_')];
  // Each step keeps the earlier replacements.
  for (const [index, value] of replacements) {
    fields[index] = value;
    names.push(fields.join('_'));
  }
  return names;
}

function listChannelNames(channelName: string): string[] {
  const originalName = channelName.replace(/[\\/:*?"<>|]/g, '');
  const lowerCaseName = originalName.normalize('NFKD').toLowerCase();
  const compactName = lowerCaseName
    .replace(/&/g, 'and')
    .replace(/\+/g, 'plus')
    .replace(/[^a-z0-9]/g, '');
  return [
    originalName,
    lowerCaseName,
    compactName,
    lowerCaseName.replace(QUALITY_SUFFIX_PATTERN, ''),
    compactName.replace(QUALITY_SUFFIX_PATTERN, ''),
  ];
}
