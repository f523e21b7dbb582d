const REORDER_WINDOW_MS = 10_000;

/**
 * Returns a predicate that rejects a `status` older than the last accepted one. It does so only for
 * `REORDER_WINDOW_MS`, or setting a clock back would block every later `status`.
 */
export function createStatusFilter(): (sentAt: string) => boolean {
  let latest = { sentAtMs: -Infinity, receivedAtMs: -Infinity };
  return (sentAt) => {
    const current = { sentAtMs: Date.parse(sentAt), receivedAtMs: Date.now() };
    const isLatestRecent = Math.abs(current.receivedAtMs - latest.receivedAtMs) < REORDER_WINDOW_MS;
    if (isLatestRecent && current.sentAtMs < latest.sentAtMs) return false;
    latest = current;
    return true;
  };
}
