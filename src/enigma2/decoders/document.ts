import { z } from 'zod';

import { ReceiverError } from '../receiver-error';
import { booleanField, textField } from './fields';
import { findElements, readFields, readTexts, type FieldNames } from './xml';

export type ReceiverDocument =
  { format: 'json'; json: Record<string, unknown> } | { format: 'xml'; xml: string };

/** Where a list is in either format. XML rows get the JSON field names, so one schema fits both. */
export interface ListFormat<Row> {
  jsonKey: string;
  rootTag: string;
  rowTag: string;
  fieldNames: FieldNames;
  rowSchema: z.ZodType<Row>;
}

const commandResultSchema = z.object({ result: booleanField, message: textField });

export function parseDocument(contentType: string | null, text: string): ReceiverDocument {
  // Some OpenWebif versions send JSON as text/plain.
  const isJson =
    /json/i.test(contentType ?? '') || (!/xml/i.test(contentType ?? '') && /^\s*\{/.test(text));
  return isJson ? { format: 'json', json: parseJsonObject(text) } : { format: 'xml', xml: text };
}

/** The rows that satisfy the schema, in order. */
export function readRows<Row>(document: ReceiverDocument, format: ListFormat<Row>): Row[] {
  const rawRows =
    document.format === 'json'
      ? getJsonArray(document, format.jsonKey)
      : findElements(getXml(document, format.rootTag), format.rowTag).map((content) =>
          readFields(content, format.fieldNames),
        );
  const rows: Row[] = [];
  for (const rawRow of rawRows) {
    const result = format.rowSchema.safeParse(rawRow);
    if (result.success) rows.push(result.data);
  }
  return rows;
}

export function getJsonArray(document: ReceiverDocument, key: string): unknown[] {
  const value = document.format === 'json' ? document.json[key] : null;
  if (!Array.isArray(value)) throw createDocumentError(document, key);
  return value;
}

/** The document's text, once it is known to hold a complete `rootTag` element. */
export function getXml(document: ReceiverDocument, rootTag: string): string {
  const xml = document.format === 'xml' ? document.xml : '';
  const openTag = new RegExp(`<${rootTag}(?:\\s[^>]*?)?(/?)>`).exec(xml);
  if (!openTag) throw createDocumentError(document, rootTag);
  if (!openTag[1] && xml.lastIndexOf(`</${rootTag}>`) === -1) {
    throw new ReceiverError('truncated', `The response ends inside <${rootTag}>`);
  }
  return xml;
}

export function assertCommandSucceeded(document: ReceiverDocument): void {
  if (!readCommandResult(document)?.result) throw createDocumentError(document, 'command result');
}

/** The receiver's refusal if the document is one, else an error that names what is missing. */
export function createDocumentError(document: ReceiverDocument, expected: string): ReceiverError {
  const commandResult = readCommandResult(document);
  if (commandResult?.result === false) {
    const receiverText = commandResult.message;
    return new ReceiverError('refused', `The receiver refused: ${receiverText}`, { receiverText });
  }
  return new ReceiverError('invalidResponse', `The response has no ${expected}`);
}

function readCommandResult(document: ReceiverDocument): z.infer<typeof commandResultSchema> | null {
  const fields =
    document.format === 'json'
      ? document.json
      : {
          result: readTexts(document.xml, 'e2state')[0],
          message: readTexts(document.xml, 'e2statetext')[0],
        };
  return fields.result === undefined ? null : commandResultSchema.parse(fields);
}

function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(text));
  } catch {
    const trimmedText = text.trim();
    throw trimmedText.startsWith('{') && !trimmedText.endsWith('}')
      ? new ReceiverError('truncated', 'The response ends inside a JSON object')
      : new ReceiverError('invalidResponse', 'The response is not a JSON object');
  }
}
