import type { WatchLink } from '@/services';
import { encodeMessage, type LiveRun, type StartPayload, type StatusPayload } from '@/shared/model';

const START_EXPIRY_MS = 30_000;
const RESEND_INTERVAL_MS = 2000;

export interface StartRequest {
  /** Stops sending if `status` shows that the watch has applied or refused the request. */
  receiveStatus(status: StatusPayload): void;
  cancel(): void;
}

function hasRequestedTarget(liveRun: LiveRun, { window, plan }: StartPayload): boolean {
  if (plan) return liveRun.stepLabel !== undefined;
  const { metric, low, high } = liveRun.window ?? {};
  return metric === window.metric && low === window.low && high === window.high;
}

/**
 * Launches the watch app, then sends `start` while the watch is reachable, until it takes effect or
 * expires. A run alone is no proof of delivery: the launch begins one with the stored window.
 */
export function sendStartRequest(watchLink: WatchLink, payload: StartPayload): StartRequest {
  const json = encodeMessage('start', payload);
  let hasBeenSent = false;

  function sendIfReachable(): void {
    if (!watchLink.isReachable()) return;
    hasBeenSent = true;
    watchLink.send({ json, transport: 'immediate' }).catch(() => {});
  }

  const unsubscribe = watchLink.onStateChange(sendIfReachable);
  const resendTimer = setInterval(sendIfReachable, RESEND_INTERVAL_MS);
  const expiryTimer = setTimeout(cancel, START_EXPIRY_MS);

  function cancel(): void {
    unsubscribe();
    clearInterval(resendTimer);
    clearTimeout(expiryTimer);
  }

  function receiveStatus({ liveRun, phase, missingPermission }: StatusPayload): void {
    const isApplied = liveRun !== undefined && hasRequestedTarget(liveRun, payload);
    const isRefused = phase === 'idle' && missingPermission !== undefined;
    if (hasBeenSent && (isApplied || isRefused)) cancel();
  }

  // A failed launch or send ends in the caller's timeout, unless the watch app is already open.
  watchLink.launchWatchApp({ isIndoor: payload.environment === 'indoor' }).catch(() => {});
  sendIfReachable();
  return { receiveStatus, cancel };
}
