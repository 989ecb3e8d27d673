import { randomUUID } from 'node:crypto';

import { matchesLogin } from '../authorization';
import type { ReceiverState } from '../state';
import { createErrorReply, renderText, type Reply, type WebRequest } from './reply';
import { createXmlReply, routeRequest } from './router';

const SESSIONLESS_ENDPOINTS = ['stream.m3u', 'ts.m3u'];
const CONTROL_ENDPOINTS = ['zap', 'timeraddbyeventid', 'timerdelete'];

export function createChallengeHeaders({ options }: ReceiverState): Record<string, string> {
  const realm = options.mode === 'dreambox' ? 'Enigma2 WebInterface' : 'OpenWebif';
  return { 'WWW-Authenticate': `Basic realm="${realm}"` };
}

function routeDreamboxRequest(state: ReceiverState, request: WebRequest, address: string): Reply {
  const { pathname, endpoint, parameters, method } = request;
  if (!pathname.startsWith('/web/') || SESSIONLESS_ENDPOINTS.includes(endpoint)) {
    return routeRequest(state, request);
  }
  const client = `${address} ${request.headers['user-agent']}`;
  const isControlCall = CONTROL_ENDPOINTS.includes(endpoint) && Object.keys(parameters).length > 0;
  if (method !== 'POST' && (isControlCall || endpoint === 'session')) {
    return createErrorReply(405, 'Method Not Allowed', { Allow: 'POST' });
  }
  if (endpoint === 'session') {
    const sessionId = randomUUID();
    state.sessions.set(sessionId, client);
    return createXmlReply(state, renderText('e2sessionid', sessionId).trim());
  }
  const hasSession = state.sessions.get(parameters.sessionid ?? '') === client;
  return hasSession ? routeRequest(state, request) : createErrorReply(412, 'Precondition failed!');
}

/** Applies the subnet, login and session rules, then routes the request. */
export function answerRequest(state: ReceiverState, request: WebRequest, address: string): Reply {
  const { mode, webLogin, rejectsSubnet } = state.options;
  if (rejectsSubnet) return createErrorReply(403, '403.6 IP address rejected');

  // The cookie of an earlier login is accepted without a look at the password.
  const cookie = /TWISTED_SESSION=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1] ?? '';
  const needsLogin = webLogin !== null && !state.loginCookies.has(cookie);
  if (needsLogin && !matchesLogin(request.headers.authorization, webLogin)) {
    return createErrorReply(401, 'Authentication required', createChallengeHeaders(state));
  }

  const reply =
    mode === 'dreambox'
      ? routeDreamboxRequest(state, request, address)
      : routeRequest(state, request);
  if (needsLogin) {
    const newCookie = randomUUID();
    state.loginCookies.add(newCookie);
    reply.headers['Set-Cookie'] = `TWISTED_SESSION=${newCookie}; Path=/`;
  }
  return reply;
}
