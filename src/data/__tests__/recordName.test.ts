import { unusedName } from '../recordName';

it('numbers a name until it is free', () => {
  const items = [{ name: 'Etude copy' }, { name: 'Etude copy 2' }];
  expect(unusedName('Etude', items, ' copy')).toBe('Etude copy 3');
});

it('cuts a long name short to keep its ending within 40 characters', () => {
  expect(unusedName('𝄞'.repeat(40), [], ' copy')).toBe(`${'𝄞'.repeat(34)}… copy`);
});
