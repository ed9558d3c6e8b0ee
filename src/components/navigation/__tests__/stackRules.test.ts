import { entitlementAt, freshRecord } from '@/src/data/entitlement';
import { allowedStack } from '../stackRules';

const FREE_TIER = entitlementAt(freshRecord(0), 0);

const home = { key: 'home', name: 'index' };
const help = { key: 'help', name: '(sheets)/help/[moduleId]' };
const paywall = { key: 'paywall', name: '(sheets)/paywall' };
const tuner = { key: 'tuner', name: '(modules)/tuner/index' };

it('keeps an open paywall in place, with any purchase that it is waiting for', () => {
  expect(allowedStack([home, paywall, tuner], FREE_TIER)).toEqual([
    home,
    { ...paywall, params: { next: 'tuner' } },
  ]);
});

it('presents the paywall anew when a sheet under it goes, as iOS can’t reorder sheets', () => {
  expect(allowedStack([home, help, paywall, tuner], FREE_TIER)).toEqual([
    home,
    { name: paywall.name, params: { next: 'tuner' } },
  ]);
});
