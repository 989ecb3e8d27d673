import { decodeAbout } from './decoders/about';
import { createDocumentError, parseDocument, type ReceiverDocument } from './decoders/document';
import { readTexts } from './decoders/xml';
import { readText } from './http/read-body';
import { assertSuccessStatus } from './http/response-status';
import { sendRequest, type HttpRequest } from './http/send-request';
import { shareRequest } from './http/share-request';
import { encodeParameters, type QueryParameters } from './http/urls';
import { isNotFoundError, isReceiverError } from './receiver-error';
import type { InterfaceFamily, ReceiverInfo, RequestOptions, WebConnection } from './types';
import { buildWebResource } from './web-urls';

export interface EndpointCall {
  endpoint: string;
  parameters?: QueryParameters;
  /** The Dreambox interface answers 405 to a GET on its control and timer endpoints. */
  method?: 'GET' | 'POST';
}

/** Hides the differences in format and session between the two interface families. */
export interface WebInterface {
  connection: WebConnection;
  sendRequest: typeof sendRequest;
  getAbout(options?: RequestOptions): Promise<ReceiverInfo>;
  getFamily(options?: RequestOptions): Promise<InterfaceFamily>;
  fetchDocument(call: EndpointCall, options?: RequestOptions): Promise<ReceiverDocument>;
}

/** Awaited before each request; a rejection keeps the request from being sent. */
export type RequestGuard = () => Promise<void>;

export function createWebInterface(connection: WebConnection, guard?: RequestGuard): WebInterface {
  let family = connection.family ?? null;
  let hasJsonApi = true;
  let sessionId: string | null = null;

  const sendGuardedRequest: typeof sendRequest = async (request, readResponse, options) => {
    await guard?.();
    return sendRequest(request, readResponse, options);
  };

  function requestDocument(
    request: HttpRequest,
    options?: RequestOptions,
  ): Promise<ReceiverDocument> {
    return sendGuardedRequest(request, readDocument, options);
  }

  const detectFamily = shareRequest(async (options) => (await getAbout(options)).family);

  const renewSession = shareRequest(async (options) => {
    const call: EndpointCall = { endpoint: 'session', method: 'POST' };
    const document = await requestDocument(buildRequest(connection, 'web', call), options);
    const [newId] = document.format === 'xml' ? readTexts(document.xml, 'e2sessionid') : [];
    if (!newId) throw createDocumentError(document, 'e2sessionid');
    sessionId = newId;
  });

  async function fetchWithSession(
    call: EndpointCall,
    options?: RequestOptions,
  ): Promise<ReceiverDocument> {
    const sentSessionId = sessionId;
    try {
      return await requestDocument(buildRequest(connection, 'web', call, sessionId), options);
    } catch (error) {
      if (!isReceiverError(error, 'sessionRejected')) throw error;
      // A concurrent request may have renewed the session in the meantime.
      if (sessionId === sentSessionId) await renewSession(options);
      return requestDocument(buildRequest(connection, 'web', call, sessionId), options);
    }
  }

  async function getAbout(options?: RequestOptions): Promise<ReceiverInfo> {
    const info = decodeAbout(await fetchWithSession({ endpoint: 'about' }, options));
    family = info.family;
    return info;
  }

  async function getFamily(options?: RequestOptions): Promise<InterfaceFamily> {
    return family ?? detectFamily(options);
  }

  async function fetchDocument(
    call: EndpointCall,
    options?: RequestOptions,
  ): Promise<ReceiverDocument> {
    if ((await getFamily(options)) === 'dreambox' || !hasJsonApi) {
      return fetchWithSession(call, options);
    }
    try {
      return await requestDocument(buildRequest(connection, 'api', call), options);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      const document = await fetchWithSession(call, options);
      hasJsonApi = false;
      return document;
    }
  }

  return { connection, sendRequest: sendGuardedRequest, getAbout, getFamily, fetchDocument };
}

function buildRequest(
  connection: WebConnection,
  root: 'api' | 'web',
  { endpoint, parameters, method = 'GET' }: EndpointCall,
  sessionId: string | null = null,
): HttpRequest {
  const query = encodeParameters({ ...parameters, ...(sessionId && { sessionid: sessionId }) });
  const { url, headers } = buildWebResource(connection, `/${root}/${endpoint}`);
  if (method === 'GET') return { url: query ? `${url}?${query}` : url, headers };
  const formHeaders = { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' };
  return { url, headers: formHeaders, method, body: query };
}

async function readDocument(response: Response): Promise<ReceiverDocument> {
  await assertSuccessStatus(response);
  return parseDocument(response.headers.get('Content-Type'), await readText(response));
}
