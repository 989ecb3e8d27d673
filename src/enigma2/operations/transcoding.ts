import { readText } from '../http/read-body';
import { assertSuccessStatus, isRedirect } from '../http/response-status';
import { buildOrigin, encodeParameters, parseResourceUrl } from '../http/urls';
import { ReceiverError } from '../receiver-error';
import { QUALITY_PARAMETERS } from '../stream-urls';
import type { HttpResource, RequestOptions, StreamQuality, Transcoding } from '../types';
import type { WebInterface } from '../web-interface';
import { buildWebResource } from '../web-urls';

const DEFAULT_STREAM_PORT = 8001;
const HTTP_URL_PATTERN = /^http:\/\/([^/\s]*@)?[^/\s]*:(\d+)(\/\S*)/m;

/** Reads the variant from the port that the receiver's own playlist names for phones. */
export async function detectTranscoding(
  web: WebInterface,
  streamPort: number,
  options?: RequestOptions,
): Promise<Transcoding> {
  // With a `ref`, this request would zap the TV when "zap before streaming" is on.
  const { url, headers } = buildWebResource(web.connection, '/web/stream.m3u?device=phone');
  const playlist = await web.sendRequest(
    { url, headers },
    async (response) => {
      await assertSuccessStatus(response);
      return readText(response);
    },
    options,
  );
  const { port } = parseServerUrl(playlist, 'stream.m3u');
  const isStreamPort = port === DEFAULT_STREAM_PORT || port === streamPort;
  return isStreamPort ? { variant: 'streamPort' } : { variant: 'proxy', port };
}

/** The HLS server has its own port, path and login, which only this redirect reveals. */
export async function fetchHlsResource(
  web: WebInterface,
  serviceRef: string,
  quality: StreamQuality,
  options?: RequestOptions,
): Promise<HttpResource> {
  const query = encodeParameters({ ref: serviceRef, ...QUALITY_PARAMETERS[quality] });
  const { url, headers } = buildWebResource(web.connection, `/web/streamhls.m3u?${query}`);
  const location = await web.sendRequest(
    { url, headers },
    async (response) => {
      if (!isRedirect(response)) await assertSuccessStatus(response);
      return response.headers.get('Location') ?? '';
    },
    options,
  );
  const { userInfo, port, path } = parseServerUrl(location, 'streamhls.m3u');
  // Behind a proxy the receiver can name a host that this device cannot reach.
  const origin = buildOrigin(web.connection.host, port, false);
  return parseResourceUrl(origin.replace('://', () => `://${userInfo}`) + path);
}

function parseServerUrl(
  text: string,
  endpoint: string,
): { userInfo: string; port: number; path: string } {
  const match = HTTP_URL_PATTERN.exec(text);
  if (!match) throw new ReceiverError('invalidResponse', `${endpoint} names no stream URL`);
  const [, userInfo = '', port, path = ''] = match;
  return { userInfo, port: Number(port), path };
}
