const CONTROL_PATTERN = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;
const DVB_LINE_BREAK = '\x8a';
const HTML_ESCAPE_PATTERN = /&(?:amp|lt|gt|quot|#x27|#39);/g;
const HTML_ESCAPES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
  '&#39;': "'",
};

/** Removes control characters, among them the DVB short-name markers, and keeps line breaks. */
export function cleanText(text: string): string {
  return text.replaceAll(DVB_LINE_BREAK, '\n').replace(CONTROL_PATTERN, '').trim();
}

/** `cleanText` for names and titles, which take one line. */
export function cleanLine(text: string): string {
  const cleaned = cleanText(text);
  return cleaned.includes('\n') ? cleaned.replace(/\s*\n\s*/g, ' ') : cleaned;
}

export function unescapeHtml(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(HTML_ESCAPE_PATTERN, (escape) => HTML_ESCAPES[escape] ?? escape);
}
