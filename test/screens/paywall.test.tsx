import { act, screen } from 'expo-router/testing-library';
import { createFakeBilling } from '@/dev/billing.fake';
import { button, goBack, press, settle, tapAtOnce } from '../actions';
import { launch } from '../launch';

const TRIAL = 'Start 7-day free trial';
const BUY = /^Unlock forever/;
const RESTORE = 'Restore purchases';
const UNAVAILABLE = 'Store unavailable, try again';

async function openPaywall(billing = {}) {
  const services = await launch('/', { install: 'fresh' });
  Object.assign(services.billing, billing);
  await press('Ratio, locked');
  return services;
}

it('marks the module that was asked for', async () => {
  await openPaywall();

  expect(screen.getByLabelText('Ratio')).toBeSelected();
});

it('shows the price that the App Store gives', async () => {
  await openPaywall({ price: '17,99 €' });

  expect(button('Unlock forever · 17,99 €')).toBeEnabled();
});

it('opens the module after a purchase, with Home behind it', async () => {
  await openPaywall();
  await press(BUY);
  expect(screen).toHavePathname('/ratio');

  await goBack();
  expect(screen).toHavePathname('/');
});

it('opens the module after a restore', async () => {
  await openPaywall({ unlocked: true });
  await press(RESTORE);

  expect(screen).toHavePathname('/ratio');
});

it('opens a paid module at an offline launch after a purchase', async () => {
  const { keychain } = await openPaywall();
  await press(BUY);
  screen.unmount();
  await launch('/ratio', { keychain, billing: createFakeBilling({ mode: 'offline' }) });

  expect(screen).toHavePathname('/ratio');
});

it.each([
  ['offline', BUY, UNAVAILABLE],
  ['offline', RESTORE, UNAVAILABLE],
  ['refuse', BUY, /refused/],
  ['cancel', BUY, /Canceled/],
  ['pending', BUY, /Approval pending/],
  ['ok', RESTORE, /No purchase to restore/],
])(
  'with the App Store in mode %s, %s says %s and changes nothing',
  async (mode, label, message) => {
    const { access, billing } = await openPaywall();
    billing.mode = mode;
    await press(label);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(access.entitlement().status).toBe('free');
  },
);

it('opens the module when a pending purchase is approved', async () => {
  const { billing } = await openPaywall({ mode: 'pending' });
  await press(BUY);
  act(billing.approve);
  await settle();

  expect(screen).toHavePathname('/ratio');
});

describe('a pending approval', () => {
  async function reopenAfter(hours) {
    const { keychain } = await openPaywall({ mode: 'pending' });
    await press(BUY);
    screen.unmount();
    const { access } = await launch('/ratio', { keychain });
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    await act(access.refresh);
  }

  it('is remembered after a restart', async () => {
    await reopenAfter(23);

    expect(screen.getByRole('alert')).toHaveTextContent(/Approval pending/);
  });

  it('lapses after a day', async () => {
    await reopenAfter(25);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('says why it is back after a refund', async () => {
  const { billing } = await launch('/ratio');
  act(billing.refund);
  await settle();

  expect(screen.getByText(/Your purchase was refunded/)).toBeOnTheScreen();
});

it('asks for the price again when the app comes to the front', async () => {
  const { access, billing } = await openPaywall({ mode: 'offline' });
  billing.mode = 'ok';
  await act(access.refresh);

  expect(button('Unlock forever · $14.99')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('starts the trial when the price did not load', async () => {
  await openPaywall({ mode: 'offline' });
  expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);

  await press(TRIAL);
  expect(screen).toHavePathname('/ratio');
});

it('sells the unlock once an offline App Store is back', async () => {
  const { billing } = await openPaywall({ mode: 'offline' });
  billing.mode = 'ok';
  await press(BUY);

  expect(screen).toHavePathname('/ratio');
});

it('asks the App Store once for two quick taps', async () => {
  const { billing } = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchaseUnlock');
  const buy = button(BUY);
  act(() => [buy, buy].forEach((tapped) => tapAtOnce(tapped)));
  await settle();

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('says so when the keychain can’t record the trial', async () => {
  const { keychain } = await openPaywall();
  keychain.failing = 'write';
  await press(TRIAL);

  expect(screen.getByText(/Couldn’t record the trial/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');
});

describe('a slow App Store', () => {
  async function buySlowly() {
    const { billing } = await openPaywall();
    billing.mode = 'slow';
    await press(BUY);
    return billing;
  }

  it('shows a spinner and disables the buttons', async () => {
    await buySlowly();
    await settle(14_000);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    [TRIAL, BUY, RESTORE].forEach((name) => expect(button(name)).toBeDisabled());
  });

  it('is given up on after 15 seconds', async () => {
    await buySlowly();
    await settle(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
    expect(button(BUY)).toBeEnabled();
  });

  it('still unlocks with a purchase that completes after the timeout', async () => {
    const billing = await buySlowly();
    await settle(billing.delayMs);

    expect(screen).toHavePathname('/ratio');
  });

  it('has its late answer shown in place of the timeout', async () => {
    const billing = await buySlowly();
    billing.mode = 'cancel';
    await settle(billing.delayMs);

    expect(screen.getByRole('alert')).toHaveTextContent(/Canceled/);
  });

  it('holds up the trial for 15 seconds at most over the price', async () => {
    await openPaywall({ mode: 'slow' });
    await settle(15_000);

    expect(button(TRIAL)).toBeEnabled();
  });
});

describe('the banner on Home', () => {
  it('starts the trial, and then shows the days left', async () => {
    await launch('/', { install: 'fresh' });
    await press(/Start trial$/);
    await press(TRIAL);

    expect(button(/^7 days left/)).toBeOnTheScreen();
  });

  it('sells the unlock during the trial, and then goes', async () => {
    await launch('/', { install: { trialDaysUsed: 6.5 } });
    await press(/^1 day left/);
    await press(BUY);

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(/free trial/)).toBeNull();
  });
});
