// Fails if the release bundle, given by its source map, holds anything that is not meant to ship.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const ownSources = sources.filter((source) => !source.includes('node_modules'));

assert(ownSources.includes('/src/start.tsx'), 'The source map does not list the app’s files.');
assert.deepEqual(
  ownSources.filter((source) => /^\/(dev|test|bench)\/|__tests__/.test(source)),
  [],
);
console.log(`The release bundle holds ${ownSources.length} of our files, none from dev/ or test/.`);
