import { createFakeServices } from '../../../dev/fakes';
import { SAMPLE_PLAN, SAMPLE_WINDOWS } from '../../../dev/synthetic';
import {
  advanceTime,
  createServicesWithoutReplies,
  flushPromises,
  launchStores,
  NOW,
} from '../support/launchStores';

const START_OPTIONS = { window: SAMPLE_WINDOWS.steady, environment: 'outdoor' };

function createRunningStatus(fields = {}) {
  const totals = { durationS: 60, distanceM: 180, secondsInWindow: 50, secondsMoving: 60 };
  const liveRun = { runId: 'run-1', start: NOW, statusLabel: 'In range', ...totals };
  return { phase: 'running', liveRun: { ...liveRun, window: SAMPLE_WINDOWS.steady, ...fields } };
}

async function launchAndStartRun(services = createServicesWithoutReplies(), options = {}) {
  const app = await launchStores(services);
  app.getLiveRun().startRun({ ...START_OPTIONS, ...options });
  await flushPromises();
  return app;
}

describe('startStatus', () => {
  it.each([
    [9999, 'starting'],
    [10_000, 'timedOut'],
  ])('after %d ms with no reply, is %s', async (elapsedMs, expected) => {
    const app = await launchAndStartRun();

    await advanceTime(elapsedMs);

    expect(app.getLiveRun().startStatus).toBe(expected);
  });

  it('stays running after the timeout has passed', async () => {
    const app = await launchAndStartRun(createFakeServices());

    await advanceTime(15_000);

    expect(app.getLiveRun().startStatus).toBe('running');
  });

  it('becomes running on a reply after the timeout', async () => {
    const app = await launchAndStartRun();
    await advanceTime(12_000);

    await app.receiveMessage('status', createRunningStatus());

    expect(app.getLiveRun().startStatus).toBe('running');
  });

  it('becomes running when only the application context arrives', async () => {
    const app = await launchAndStartRun();
    await advanceTime(3000);

    await app.receiveMessage('status', { phase: 'running' });
    await advanceTime(7000);

    expect(app.getLiveRun().startStatus).toBe('running');
  });

  it("stays starting when an earlier run's application context is delivered", async () => {
    const app = await launchAndStartRun();

    await app.receiveMessage('status', { phase: 'running' }, { sentAt: '2027-01-07T09:00:00Z' });

    expect(app.getLiveRun().startStatus).toBe('starting');
  });

  it('stays starting when the launched watch reports idle', async () => {
    const app = await launchAndStartRun();

    await app.receiveMessage('status', { phase: 'idle' });

    expect(app.getLiveRun().startStatus).toBe('starting');
  });

  it('reports a missing permission in place of the timeout', async () => {
    const app = await launchAndStartRun();

    await app.receiveMessage('status', { phase: 'idle', missingPermission: 'health' });
    await advanceTime(10_000);

    expect(app.getLiveRun()).toMatchObject({ startStatus: 'idle', missingPermission: 'health' });
  });
});

describe('the start message', () => {
  it('follows a launch of the watch app', async () => {
    const services = createFakeServices();
    const launchWatchApp = jest.spyOn(services.watchLink, 'launchWatchApp');

    await launchAndStartRun(services, { environment: 'indoor' });

    expect(launchWatchApp.mock.calls).toEqual([[{ isIndoor: true }]]);
  });

  it('is sent once for a double tap', async () => {
    const app = await launchAndStartRun();

    app.getLiveRun().startRun(START_OPTIONS);

    expect(app.getSentMessages('start')).toHaveLength(1);
  });

  it('keeps the time of the tap when the watch becomes reachable later', async () => {
    const app = await launchAndStartRun(createFakeServices({ connection: 'unreachable' }));
    await advanceTime(29_000);

    app.services.watchLink.setConnection('reachable');

    expect(app.getSentMessages('start')).toMatchObject([{ sentAt: NOW, transport: 'immediate' }]);
  });

  it('is not sent after 30 s', async () => {
    const app = await launchAndStartRun(createFakeServices({ connection: 'unreachable' }));
    await advanceTime(30_000);

    app.services.watchLink.setConnection('reachable');

    expect(app.getSentMessages('start')).toEqual([]);
  });

  it('is repeated while the run has another window', async () => {
    const app = await launchAndStartRun();

    await app.receiveMessage('status', createRunningStatus({ window: SAMPLE_WINDOWS.easy }));
    await advanceTime(4000);

    expect(app.getSentMessages('start')).toHaveLength(3);
  });

  it.each([
    ['window', {}],
    ['plan', { plan: SAMPLE_PLAN }],
  ])('is not repeated once the run has its %s', async (_target, options) => {
    const app = await launchAndStartRun(createFakeServices(), options);

    await advanceTime(4000);

    expect(app.getSentMessages('start')).toHaveLength(1);
  });

  it('is not repeated after the watch reports a missing permission', async () => {
    const app = await launchAndStartRun();

    await app.receiveMessage('status', { phase: 'idle', missingPermission: 'health' });
    await advanceTime(4000);

    expect(app.getSentMessages('start')).toHaveLength(1);
  });

  it('is not repeated after the run has ended', async () => {
    const app = await launchAndStartRun();
    await app.receiveMessage('status', createRunningStatus({ window: SAMPLE_WINDOWS.easy }));

    await app.receiveMessage('status', { phase: 'ended' });
    await advanceTime(4000);

    expect(app.getSentMessages('start')).toHaveLength(1);
  });
});

describe('liveRun', () => {
  async function launchDuringRun(envelope = {}) {
    const app = await launchStores(createServicesWithoutReplies());
    await app.receiveMessage('status', createRunningStatus(), envelope);
    return app;
  }

  it('shows a run that was started on the watch', async () => {
    const app = await launchDuringRun();

    expect(app.getLiveRun()).toMatchObject({ startStatus: 'running', liveRun: { runId: 'run-1' } });
  });

  it('ignores a status that is 10 s old', async () => {
    const app = await launchDuringRun({ sentAt: '2027-01-08T08:59:50.000Z' });

    expect(app.getLiveRun().liveRun).toBeNull();
  });

  it('expires 10 s after sentAt', async () => {
    const app = await launchDuringRun({ sentAt: '2027-01-08T08:59:54.000Z' });

    await advanceTime(4000);

    expect(app.getLiveRun()).toMatchObject({ startStatus: 'idle', liveRun: null });
  });

  it('expires 10 s after its receipt if sentAt is in the future', async () => {
    const app = await launchDuringRun({ sentAt: '2027-01-09T09:00:00.000Z' });

    await advanceTime(10_000);

    expect(app.getLiveRun().liveRun).toBeNull();
  });

  it('is cleared when the run ends', async () => {
    const app = await launchDuringRun();

    await app.receiveMessage('status', { phase: 'ended' });

    expect(app.getLiveRun()).toMatchObject({ startStatus: 'idle', liveRun: null });
  });

  it('is kept when the application context omits it', async () => {
    const app = await launchDuringRun();

    await app.receiveMessage('status', { phase: 'running' });

    expect(app.getLiveRun().liveRun).toMatchObject({ runId: 'run-1' });
  });

  it('is kept when an earlier status arrives out of order', async () => {
    const app = await launchDuringRun();

    await app.receiveMessage('status', { phase: 'idle' }, { sentAt: '2027-01-08T08:59:59.000Z' });

    expect(app.getLiveRun().liveRun).toMatchObject({ runId: 'run-1' });
  });

  it("is shown again after the watch's clock is set back", async () => {
    const app = await launchDuringRun({ sentAt: '2027-01-09T09:00:00.000Z' });
    await advanceTime(10_000);

    await app.receiveMessage('status', createRunningStatus({ durationS: 70 }));

    expect(app.getLiveRun().liveRun).toMatchObject({ durationS: 70 });
  });

  it('is updated without a storage write', async () => {
    const app = await launchAndStartRun(createFakeServices());
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await advanceTime(60_000);

    expect(setItem).not.toHaveBeenCalled();
  });
});
