import { screen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { launch } from '../launch';
import { receiveLink } from '../navigation';

const EXAMPLES = [...readFileSync('docs/links.md', 'utf8').matchAll(/^sesqui:\/\/([\w-]+)\?.*$/gm)];

it.each(EXAMPLES)('takes in the documented link %s', async (link, moduleId) => {
  const { storage } = await launch('/');
  await receiveLink(link);

  expect(screen).toHavePathname(`/${moduleId}`);
  expect([...storage.items.keys()]).toEqual([`sesqui.${moduleId}`]);
});
