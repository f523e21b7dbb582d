import { createAppStores } from '@/composition/createAppStores';
import { startApp } from '@/composition/startApp';
import { encodeMessage } from '@/shared/model';

import { createFakeServices } from '../../../dev/fakes';

export const NOW = '2027-01-08T09:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.clearAllTimers());

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
export const flushPromises = () => advanceTime(0);

/** Services whose watch never replies, so that a test sends each message itself. */
export function createServicesWithoutReplies(options = {}) {
  const services = createFakeServices(options);
  services.watchLink.attachWatch({ receiveMessage() {} });
  return services;
}

/** Starts the stores without screens. A second call with the same `services` is a relaunch. */
export async function launchStores(services = createFakeServices(), options = {}) {
  const stores = createAppStores(services, {
    defaultUnits: 'km',
    isAppActive: () => true,
    ...options,
  });
  const { ready, stop } = startApp(stores);
  await ready;
  await flushPromises();

  return {
    services,
    stores,
    stop,
    getSettings: () => stores.settings.getState().settings,
    getHistory: stores.history.getState,
    getRunIds: () => stores.history.getState().runs.map(({ runId }) => runId),
    getLiveRun: stores.liveRun.getState,
    getSync: stores.watchSync.getState,
    getStorageStatus: stores.storageStatus.getState,
    getSentMessages: (type) =>
      services.watchLink.sentMessages
        .map(({ json, transport }) => ({ ...JSON.parse(json), transport }))
        .filter((message) => message.type === type),
    async updateSettings(changes) {
      stores.settings.getState().updateSettings(changes);
      await flushPromises();
    },
    async receiveMessage(type, payload, envelope = {}) {
      const message = { ...JSON.parse(encodeMessage(type, payload)), ...envelope };
      services.watchLink.addToInbox(JSON.stringify(message));
      await flushPromises();
    },
    relaunch() {
      stop();
      return launchStores(services, options);
    },
  };
}
