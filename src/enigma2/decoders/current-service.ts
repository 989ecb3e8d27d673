import { z } from 'zod';

import { parseServiceReference } from '../service-reference';
import type { InterfaceFamily } from '../types';
import { createDocumentError, getXml, type ReceiverDocument } from './document';
import { textField, toTextOrNull } from './fields';
import { cleanLine, unescapeHtml } from './text';
import { findElements, readFields } from './xml';

interface CurrentService {
  serviceRef: string;
  name: string | null;
}

const FIELD_NAMES = { e2servicereference: 'ref', e2servicename: 'name' };
const serviceSchema = z.object({ ref: textField, name: textField });

/** The service on the TV; null in standby. */
export function decodeCurrentService(
  document: ReceiverDocument,
  family: InterfaceFamily,
): CurrentService | null {
  const fields = document.format === 'json' ? document.json.info : readXmlService(document);
  const service = serviceSchema.safeParse(fields).data;
  if (!service) throw createDocumentError(document, 'current service');
  if (!parseServiceReference(service.ref)) return null;
  // OpenWebif escapes the name once more than either format needs.
  const name = family === 'openwebif' ? unescapeHtml(service.name) : service.name;
  return { serviceRef: service.ref, name: toTextOrNull(cleanLine(name)) };
}

function readXmlService(document: ReceiverDocument): Record<string, string> {
  const [content = ''] = findElements(getXml(document, 'e2currentserviceinformation'), 'e2service');
  return readFields(content, FIELD_NAMES);
}
