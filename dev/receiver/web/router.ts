import { URLSearchParams } from 'node:url';

import type { ReceiverState } from '../state';
import { createNowNextEndpoint, getBouquetEpg, getMultiEpg, getServiceEpg, searchEpg } from './epg';
import { getFile, getPiconFile } from './files';
import { getLocations, listMovies } from './movies';
import { getPicon } from './picons';
import { getFilePlaylist, getStreamPlaylist, redirectToHls } from './playlists';
import {
  createNotFoundReply,
  createReply,
  type Endpoint,
  type Reply,
  type WebRequest,
} from './reply';
import { getBouquets, getPlayableServices, getServices } from './services';
import { getAbout, getCurrent, getDeviceInfo, getStatusInfo, zapTv } from './status';
import { addTimerByEventId, deleteTimer, listTimers } from './timers';

const ENDPOINTS = new Map<string, Endpoint>([
  ['about', getAbout],
  ['deviceinfo', getDeviceInfo],
  ['getcurrent', getCurrent],
  ['zap', zapTv],
  ['getservices', getServices],
  ['servicelistplayable', getPlayableServices],
  ['epgnow', createNowNextEndpoint([0])],
  ['epgnext', createNowNextEndpoint([1])],
  ['epgnownext', createNowNextEndpoint([0, 1])],
  ['epgbouquet', getBouquetEpg],
  ['epgmulti', getMultiEpg],
  ['epgservice', getServiceEpg],
  ['epgsearch', searchEpg],
  ['timerlist', listTimers],
  ['timeraddbyeventid', addTimerByEventId],
  ['timerdelete', deleteTimer],
  ['getlocations', getLocations],
  ['movielist', listMovies],
  ['stream.m3u', getStreamPlaylist],
  ['streamhls.m3u', redirectToHls],
  ['ts.m3u', getFilePlaylist],
]);

const JSON_ONLY_ENDPOINTS = new Map<string, (state: ReceiverState, request: WebRequest) => object>([
  ['statusinfo', getStatusInfo],
  ['bouquets', getBouquets],
  ['getpicon', getPicon],
]);

/** Splits `url` into the parts of a request. The form body's parameters follow the query's. */
export function parseUrl(
  url: string,
  formBody = '',
): Pick<WebRequest, 'url' | 'pathname' | 'endpoint' | 'parameters'> {
  const [pathname = '', ...queryParts] = url.split('?');
  const [, first = '', second = ''] = pathname.split('/');
  const parameters = new URLSearchParams(`${queryParts.join('?')}&${formBody}`);
  return {
    url,
    pathname,
    endpoint: first === 'web' || first === 'api' ? second : first,
    parameters: Object.fromEntries(parameters),
  };
}

/** As Python's `json.dumps(value, indent=1)` writes it, with non-ASCII characters escaped. */
function createJsonReply(value: unknown): Reply {
  const json = JSON.stringify(value, null, 1).replace(
    /[\x7f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return createReply(200, json, 'application/json; charset=utf-8');
}

export function createXmlReply({ options }: ReceiverState, xml: string): Reply {
  const type = options.mode === 'dreambox' ? 'application/xhtml+xml; charset=UTF-8' : 'text/xml';
  return createReply(200, `<?xml version="1.0" encoding="UTF-8"?>\n${xml}`, type);
}

export function routeRequest(state: ReceiverState, request: WebRequest): Reply {
  const { pathname, endpoint } = request;
  if (pathname === '/file') return getFile(state, request);
  if (pathname.startsWith('/picon/')) return getPiconFile(state, request);

  const isJson = pathname.startsWith('/api/') && state.options.mode !== 'dreambox';
  if (!isJson && !pathname.startsWith('/web/')) return createNotFoundReply();
  const getJson = JSON_ONLY_ENDPOINTS.get(endpoint);
  if (isJson && getJson) return createJsonReply(getJson(state, request));

  const result = ENDPOINTS.get(endpoint)?.(state, request) ?? createNotFoundReply();
  if ('status' in result) return result;
  return isJson ? createJsonReply(result.toJson()) : createXmlReply(state, result.toXml());
}
