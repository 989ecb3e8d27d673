import { parse } from 'txml/txml';

/** Maps an XML element name to the JSON field that has the same value. */
export type FieldNames = Record<string, string>;

/**
 * The source of each `tagName` element. Elements are cut out before they are parsed, so that a
 * malformed one cannot affect the others.
 */
export function findElements(xml: string, tagName: string): string[] {
  const closeTag = `</${tagName}>`;
  return xml
    .split(`<${tagName}>`)
    .slice(1)
    .map((tail) => {
      const endIndex = tail.indexOf(closeTag);
      return endIndex === -1 ? '' : tail.slice(0, endIndex);
    });
}

/** The text of the leaf elements of `content`; an empty record when it is malformed. */
export function readFields(content: string, fieldNames: FieldNames): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const node of parseContent(content)) {
    if (typeof node === 'string') continue;
    const fieldName = fieldNames[node.tagName];
    if (fieldName) fields[fieldName] = joinText(node.children);
  }
  return fields;
}

/** The text of each `tagName` element. */
export function readTexts(xml: string, tagName: string): string[] {
  return findElements(xml, tagName).map((content) => joinText(parseContent(content)));
}

function parseContent(content: string): ReturnType<typeof parse> {
  // txml treats these as HTML raw text and loops forever when their close tag is missing.
  if (content.includes('<script') || content.includes('<style')) return [];
  try {
    // Entity decoding scans every text node, and few rows need it.
    return parse(content, { decodeEntities: content.includes('&'), selfClosingTags: [] });
  } catch {
    // txml throws on a mismatched close tag.
    return [];
  }
}

function joinText(nodes: ReturnType<typeof parse>): string {
  const firstNode = nodes[0];
  if (nodes.length === 1 && typeof firstNode === 'string') return firstNode;
  return nodes.filter((node) => typeof node === 'string').join(' ');
}
