import { setTimeout as sleep } from 'node:timers/promises';

import type { LoggedRequest } from './state';

export type Fault =
  /** Never answers. */
  | { kind: 'timeout' }
  /** Answers once the fault is removed. */
  | { kind: 'hold' }
  | { kind: 'delay'; delayMs: number }
  | { kind: 'trickle'; bytesPerSecond: number }
  /** Closes the connection halfway through the announced body. */
  | { kind: 'cut-off' }
  | { kind: 'drop'; afterBytes: number }
  /** Stops sending and keeps the connection open. */
  | { kind: 'stall'; afterBytes: number }
  | { kind: 'html' }
  | { kind: 'body'; body: string; contentType: string }
  | { kind: 'status'; status: number }
  | { kind: 'redirect'; location: string }
  | { kind: 'ignore-range' }
  | { kind: 'oversized'; sizeBytes: number; hasContentLength: boolean };

export interface FaultRule {
  endpoint: string;
  fault: Fault;
  remainingCount: number;
  removed: Promise<void>;
  remove(): void;
}

export const HTML_PAGE = '<!DOCTYPE html><html><body><h1>Router login</h1></body></html>';

export function createFaultRule(endpoint: string, fault: Fault, count: number): FaultRule {
  let resolveRemoved: () => void;
  const rule: FaultRule = {
    endpoint,
    fault,
    remainingCount: count,
    removed: new Promise((resolve) => (resolveRemoved = resolve)),
    remove() {
      rule.remainingCount = 0;
      resolveRemoved();
    },
  };
  return rule;
}

/** Uses up the oldest rule that matches `request`, and waits where its fault is a wait. */
export async function takeFault(
  rules: FaultRule[],
  request: LoggedRequest,
): Promise<Fault | undefined> {
  const rule = rules.find(
    ({ endpoint, remainingCount }) =>
      remainingCount > 0 &&
      (endpoint === request.endpoint || (endpoint === '*' && request.server === 'web')),
  );
  if (!rule) return undefined;
  rule.remainingCount -= 1;
  if (rule.fault.kind === 'hold') await rule.removed;
  if (rule.fault.kind === 'delay') await sleep(rule.fault.delayMs, undefined, { ref: false });
  return rule.fault;
}

/** The number of body bytes after which `fault` stops the response. */
export function getByteLimit(fault: Fault | undefined, sizeBytes: number): number {
  if (fault?.kind === 'cut-off') return Math.floor(sizeBytes / 2);
  const isLimited = fault?.kind === 'drop' || fault?.kind === 'stall';
  return isLimited ? Math.min(fault.afterBytes, sizeBytes) : sizeBytes;
}
