import { readText } from './read-body';

const createResponse = (chunks) =>
  new Response(ReadableStream.from(chunks.map((bytes) => Uint8Array.from(bytes))));

describe('readText', () => {
  it('joins a character whose bytes are in two chunks', async () => {
    const response = createResponse([
      [0x53, 0xc3],
      [0xbc, 0x64],
    ]);

    await expect(readText(response)).resolves.toBe('Süd');
  });

  it('removes a byte order mark', async () => {
    await expect(readText(createResponse([[0xef, 0xbb, 0xbf, 0x53]]))).resolves.toBe('S');
  });

  it('replaces an incomplete last character', async () => {
    await expect(readText(createResponse([[0x53, 0xc3]]))).resolves.toBe('S\ufffd');
  });
});
