import type { PermissionStatus } from './HealthStore';
import type { Unsubscribe } from './WatchLink';

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Posts "Run saved", with no health values. Never prompts for permission. */
  postRunSaved(runId: string): Promise<void>;
  /** Calls `handler` for a tapped notification, including the one that launched the app. */
  onRunPress(handler: (runId: string) => void): Unsubscribe;
}
