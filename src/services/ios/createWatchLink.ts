import type { HealthModule } from '../../../modules/holdpace-health';
import type { WatchLinkModule } from '../../../modules/holdpace-watch-link';
import type { OutgoingMessage, PairingStatus, WatchLink } from '../WatchLink';
import { subscribeToInbox } from './subscribeToInbox';

export function createWatchLink(
  linkModule: WatchLinkModule,
  healthModule: HealthModule
): WatchLink {
  function getPairingStatus(): PairingStatus {
    const { isActivated, isPaired, isWatchAppInstalled } = linkModule.getSessionState();
    if (!isActivated) return 'unknown';
    if (!isPaired) return 'unpaired';
    return isWatchAppInstalled ? 'paired' : 'appNotInstalled';
  }

  function isReachable(): boolean {
    const state = linkModule.getSessionState();
    return state.isActivated && state.isReachable;
  }

  async function sendMessage({ json, transport }: OutgoingMessage): Promise<void> {
    // WatchConnectivity reports these two failures only in callbacks, after the call returns.
    const pairingStatus = getPairingStatus();
    if (pairingStatus !== 'paired') {
      throw new Error(`Cannot send with pairing status "${pairingStatus}"; expected "paired"`);
    }
    if (transport === 'immediate' && !isReachable()) {
      throw new Error('Cannot send with transport "immediate" while the watch is unreachable');
    }

    switch (transport) {
      case 'immediate':
        return linkModule.sendMessage(json);
      case 'queued':
        return linkModule.transferUserInfo(json);
      case 'context':
        return linkModule.updateApplicationContext(json);
      case 'file':
        return linkModule.transferFile(json);
    }
  }

  return {
    getPairingStatus,
    isReachable,
    getWatchInstallId: () => linkModule.getWatchInstallId(),
    send: sendMessage,
    onMessage: (handler) => subscribeToInbox(linkModule, handler),
    confirmMessage: (inboxId) => linkModule.deleteInboxEntry(inboxId),
    launchWatchApp: ({ isIndoor }) => healthModule.launchWatchApp(isIndoor),
    onStateChange(handler) {
      const subscription = linkModule.addListener('onStateChange', handler);
      return () => subscription.remove();
    },
  };
}
