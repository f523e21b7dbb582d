import { EventEmitter } from 'node:events';

import { createWatchLink } from '@/services/ios/createWatchLink';

function createLink(state = {}) {
  const emitter = new EventEmitter();
  const inbox = new Map();
  const linkModule = {
    addListener(event, listener) {
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
    getSessionState: () => ({
      isActivated: true,
      isPaired: true,
      isWatchAppInstalled: true,
      isReachable: true,
      ...state,
    }),
    getWatchInstallId: () => 'install-1',
    sendMessage: jest.fn(),
    transferUserInfo: jest.fn(),
    updateApplicationContext: jest.fn(),
    transferFile: jest.fn(),
    listInboxIds: jest.fn(async () => [...inbox.keys()]),
    readInboxEntry: jest.fn(async (inboxId) => inbox.get(inboxId)),
    deleteInboxEntry: async (inboxId) => inbox.delete(inboxId),
  };
  const healthModule = { launchWatchApp: jest.fn() };
  const link = createWatchLink(linkModule, healthModule);

  function receiveMessage(json) {
    inbox.set(`id-${json}`, json);
    emitter.emit('onInboxChange');
  }

  function collectMessages() {
    const messages = [];
    const unsubscribe = link.onMessage(({ json }) => messages.push(json));
    return { messages, unsubscribe };
  }

  return { link, linkModule, healthModule, emitter, receiveMessage, collectMessages };
}

beforeEach(() => jest.useFakeTimers());

describe('session state', () => {
  it.each([
    ['unknown', { isActivated: false }],
    ['unpaired', { isPaired: false }],
    ['appNotInstalled', { isWatchAppInstalled: false }],
    ['paired', {}],
  ])('has pairing status %s for %j', (expected, state) => {
    expect(createLink(state).link.getPairingStatus()).toBe(expected);
  });

  it("has the native module's install id", () => {
    expect(createLink().link.getWatchInstallId()).toBe('install-1');
  });

  it('is unreachable before activation', () => {
    expect(createLink({ isActivated: false }).link.isReachable()).toBe(false);
  });
});

describe('onStateChange', () => {
  it("calls the handler on the native module's event", () => {
    const { link, emitter } = createLink();
    const handler = jest.fn();
    link.onStateChange(handler);

    emitter.emit('onStateChange');

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('launchWatchApp', () => {
  it('passes isIndoor to HealthKit', async () => {
    const { link, healthModule } = createLink();

    await link.launchWatchApp({ isIndoor: true });

    expect(healthModule.launchWatchApp).toHaveBeenCalledWith(true);
  });
});

describe('send', () => {
  it.each([
    ['immediate', 'sendMessage'],
    ['queued', 'transferUserInfo'],
    ['context', 'updateApplicationContext'],
    ['file', 'transferFile'],
  ])('sends transport %s through %s', async (transport, methodName) => {
    const { link, linkModule } = createLink();

    await link.send({ json: '{}', transport });

    expect(linkModule[methodName]).toHaveBeenCalledWith('{}');
  });

  it('rejects before activation', async () => {
    const { link } = createLink({ isActivated: false });

    await expect(link.send({ json: '{}', transport: 'queued' })).rejects.toThrow('"unknown"');
  });

  it('rejects an immediate message while the watch is unreachable', async () => {
    const { link } = createLink({ isReachable: false });

    await expect(link.send({ json: '{}', transport: 'immediate' })).rejects.toThrow('unreachable');
  });

  it('accepts a queued message while the watch is unreachable', async () => {
    const { link } = createLink({ isReachable: false });

    await expect(link.send({ json: '{}', transport: 'queued' })).resolves.toBeUndefined();
  });
});

describe('onMessage', () => {
  it('delivers stored and new entries once each, oldest first', async () => {
    const { receiveMessage, collectMessages } = createLink();
    receiveMessage('a');

    const { messages } = collectMessages();
    receiveMessage('b');
    receiveMessage('c');
    await jest.advanceTimersByTimeAsync(0);

    expect(messages).toEqual(['a', 'b', 'c']);
  });

  it('delivers only unconfirmed entries to the next subscriber', async () => {
    const { link, receiveMessage, collectMessages } = createLink();
    collectMessages();
    receiveMessage('a');
    receiveMessage('b');
    await jest.advanceTimersByTimeAsync(0);
    await link.confirmMessage('id-a');

    const { messages } = collectMessages();
    await jest.advanceTimersByTimeAsync(0);

    expect(messages).toEqual(['b']);
  });

  it('continues past an unreadable entry and retries it', async () => {
    const { linkModule, receiveMessage, collectMessages } = createLink();
    receiveMessage('a');
    receiveMessage('b');
    linkModule.readInboxEntry.mockRejectedValueOnce(new Error('Read failed'));

    const { messages } = collectMessages();
    await jest.advanceTimersByTimeAsync(5000);

    expect(messages).toEqual(['b', 'a']);
  });

  it('retries when the inbox cannot be listed', async () => {
    const { linkModule, receiveMessage, collectMessages } = createLink();
    receiveMessage('a');
    linkModule.listInboxIds.mockRejectedValueOnce(new Error('List failed'));

    const { messages } = collectMessages();
    await jest.advanceTimersByTimeAsync(5000);

    expect(messages).toEqual(['a']);
  });

  it('delivers nothing after unsubscribing during a read', async () => {
    const { receiveMessage, collectMessages } = createLink();
    receiveMessage('a');

    const { messages, unsubscribe } = collectMessages();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(messages).toEqual([]);
  });
});
