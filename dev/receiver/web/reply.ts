import { Buffer } from 'node:buffer';

import { createBufferContent, type FileContent } from '../recordings/file-content';
import type { LoggedRequest, ReceiverState } from '../state';

export interface WebRequest extends LoggedRequest {
  pathname: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: FileContent;
}

/** One result in both formats; only the requested one is rendered. */
export interface Document {
  toJson(): unknown;
  toXml(): string;
}

export type Endpoint = (state: ReceiverState, request: WebRequest) => Document | Reply;

export function createReply(
  status: number,
  body: string | Buffer,
  contentType = 'text/html',
  headers: Record<string, string> = {},
): Reply {
  return {
    status,
    headers: { 'Content-Type': contentType, ...headers },
    body: createBufferContent(typeof body === 'string' ? Buffer.from(body) : body),
  };
}

export function createErrorReply(
  status: number,
  message: string,
  headers: Record<string, string> = {},
): Reply {
  return createReply(status, `<html><body><h1>${message}</h1></body></html>`, 'text/html', headers);
}

export function createNotFoundReply(): Reply {
  return createErrorReply(404, 'No Such Resource');
}

/** The outcome of a command, which has status 200 even when it failed. */
export function createResult(result: boolean, message: string): Document {
  return {
    toJson: () => ({ result, message }),
    toXml: () => renderRecord('e2simplexmlresult', { e2state: result, e2statetext: message }),
  };
}

type XmlValue = string | number | boolean | null;

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Python's `html.escape`. */
export function escapeHtml(text: string): string {
  return escapeXml(text).replace(/"/g, '&quot;').replace(/'/g, '&#x27;');
}

/** Formats `value` as Python's `str` does. */
function formatValue(value: XmlValue): string {
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  return escapeXml(String(value));
}

export function renderText(tag: string, value: XmlValue): string {
  return `\t<${tag}>${formatValue(value)}</${tag}>\n`;
}

export function renderList(tag: string, children: string[]): string {
  return `<${tag}>\n${children.join('')}</${tag}>\n`;
}

export function renderRecord(
  tag: string,
  fields: Record<string, XmlValue>,
  children: string[] = [],
): string {
  const texts = Object.entries(fields).map(([name, value]) => renderText(name, value));
  return renderList(tag, [...texts, ...children]);
}
