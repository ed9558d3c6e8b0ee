import { press } from '../actions.mjs';

async function buyOffline(page) {
  await page.evaluate(() => (globalThis.sesqui.billing.mode = 'offline'));
  await press(page, 'Unlock forever · $14.99');
}

async function openAfterRefund(page) {
  await page.evaluate(() => globalThis.sesqui.billing.refund());
  await press(page, 'Ratio, locked');
}

export const scenes = [
  { name: 'paywall', path: '/', install: 'fresh', act: (page) => press(page, 'Ratio, locked') },
  { name: 'paywall-offline', path: '/ratio', install: { trialDaysUsed: 8 }, act: buyOffline },
  { name: 'paywall-refunded', path: '/', act: openAfterRefund },
  { name: 'settings', path: '/settings', install: { trialDaysUsed: 2 } },
  {
    name: 'settings-delete',
    path: '/settings',
    act: (page) => press(page, 'Delete all saved data'),
  },
  { name: 'settings-privacy', path: '/settings', act: (page) => press(page, 'Privacy policy') },
  { name: 'settings-guide', path: '/settings', act: (page) => press(page, 'User guide') },
  {
    name: 'settings-acknowledgements',
    path: '/settings',
    act: (page) => press(page, 'Acknowledgements'),
  },
];
