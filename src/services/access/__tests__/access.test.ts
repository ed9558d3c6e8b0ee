import { createFakeBilling } from '@/dev/billing.fake';
import { trialDaysLeft } from '@/src/data/entitlement';
import { DAY_MS } from '@/src/theory/time/units';
import { createFakeKeychain } from '@/test/keychain.fake';
import { createAccess } from '../access';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchWith(keychain, billing = createFakeBilling()) {
  const access = createAccess(billing, keychain);
  await access.load();
  return access;
}

async function statusAtLaunch(keychain, billing = createFakeBilling()) {
  return (await launchWith(keychain, billing)).entitlement().status;
}

function moveClock(days) {
  jest.setSystemTime(Date.now() + days * DAY_MS);
}

describe('the trial', () => {
  it('starts offline, and is still running at the next launch', async () => {
    const keychain = createFakeKeychain('fresh');
    (await launchWith(keychain, createFakeBilling({ mode: 'offline' }))).startTrial();

    expect(await statusAtLaunch(keychain)).toBe('trial');
  });

  it('lasts seven days from the tap, however long the app was open before', async () => {
    const access = await launchWith(createFakeKeychain('fresh'));
    moveClock(3);
    access.startTrial();

    jest.advanceTimersByTime(7 * DAY_MS - 1);
    expect(access.entitlement().status).toBe('trial');
    jest.advanceTimersByTime(1);
    expect(access.entitlement().status).toBe('expired_trial');
  });

  it('starts only once', async () => {
    const access = await launchWith(createFakeKeychain({ trialDaysUsed: 8 }));
    access.startTrial();

    expect(access.entitlement().status).toBe('expired_trial');
  });

  it('counts the days between launches on a clock that was set back', async () => {
    const keychain = createFakeKeychain({ trialDaysUsed: 3 });
    moveClock(-365);
    await launchWith(keychain);
    moveClock(3);

    expect(trialDaysLeft((await launchWith(keychain)).entitlement())).toBe(1);
  });
});

describe('a failing keychain', () => {
  it('is not written over while it can’t be read', async () => {
    const keychain = createFakeKeychain({ trialDaysUsed: 8 });
    const { text } = keychain;
    keychain.failing = 'read';

    expect((await launchWith(keychain)).startTrial()).toBe(false);
    expect(keychain.text).toBe(text);
  });

  it('is not written over when its record is corrupt', async () => {
    const keychain = createFakeKeychain('fresh');
    keychain.text = '{"version":1,"da';

    expect((await launchWith(keychain)).startTrial()).toBe(false);
    expect(keychain.text).toBe('{"version":1,"da');
  });

  it('gives the trial back once it can be read again', async () => {
    const keychain = createFakeKeychain({ trialDaysUsed: 2 });
    keychain.failing = 'read';
    moveClock(1);
    const access = await launchWith(keychain);
    keychain.failing = null;
    await access.refresh();

    expect(trialDaysLeft(access.entitlement())).toBe(4);
  });

  it('does not lock out someone whom the App Store knows as a buyer', async () => {
    const keychain = createFakeKeychain('unlocked');
    keychain.failing = 'read';

    expect(await statusAtLaunch(keychain, createFakeBilling({ unlocked: true }))).toBe('unlocked');
  });

  it('starts no trial that it can’t record', async () => {
    const keychain = createFakeKeychain('fresh');
    keychain.failing = 'write';
    const access = await launchWith(keychain);

    expect(access.startTrial()).toBe(false);
    expect(access.entitlement().status).toBe('free');
  });

  it('does not undo a purchase that it can’t record', async () => {
    const keychain = createFakeKeychain({ trialDaysUsed: 8 });
    const billing = createFakeBilling();
    const access = await launchWith(keychain, billing);
    keychain.failing = 'write';
    await access.buy();
    billing.mode = 'offline';
    await access.refresh();

    expect(access.entitlement().status).toBe('unlocked');
  });

  it('does not revive a trial whose end it can’t record', async () => {
    const keychain = createFakeKeychain({ trialDaysUsed: 6 });
    const access = await launchWith(keychain);
    keychain.failing = 'write';
    jest.advanceTimersByTime(DAY_MS);
    moveClock(-1);
    await access.refresh();

    expect(access.entitlement().status).toBe('expired_trial');
  });
});

describe('the unlock', () => {
  it('holds at an offline launch after the purchase', async () => {
    const keychain = createFakeKeychain('fresh');
    await (await launchWith(keychain)).buy();

    expect(await statusAtLaunch(keychain, createFakeBilling({ mode: 'offline' }))).toBe('unlocked');
  });

  it('holds when the App Store knows of no purchase, as when it is signed out', async () => {
    const billing = createFakeBilling({ unlocked: false });

    expect(await statusAtLaunch(createFakeKeychain('unlocked'), billing)).toBe('unlocked');
  });

  it('is there from the first launch on a buyer’s new device', async () => {
    const billing = createFakeBilling({ unlocked: true, mode: 'slow', delayMs: 500 });
    const status = statusAtLaunch(createFakeKeychain('fresh'), billing);
    await jest.advanceTimersByTimeAsync(500);

    expect(await status).toBe('unlocked');
  });

  it('is waited for two seconds at most', async () => {
    const status = statusAtLaunch(createFakeKeychain('fresh'), createFakeBilling({ mode: 'slow' }));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await status).toBe('free');
  });

  it('ends with a refund made while the app was closed', async () => {
    const billing = createFakeBilling();
    billing.refund();
    const access = await launchWith(createFakeKeychain('unlocked'), billing);
    await jest.advanceTimersByTimeAsync(0);

    expect(access.entitlement().status).toBe('free');
  });
});
