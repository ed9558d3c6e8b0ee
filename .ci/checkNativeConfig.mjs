// Fails if the iOS project that Expo would generate lacks something that the app relies on.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

function ask(command) {
  return JSON.parse(execSync(`npx ${command} --json`));
}

const plist = ask('expo config --type introspect').ios.infoPlist;
const schemes = plist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

assert.match(plist.NSMicrophoneUsageDescription, /^Sesqui listens/);
assert.deepEqual(plist.UIBackgroundModes, ['audio']);
assert(schemes.includes('sesqui'), 'Links would not open the app.');
assert.equal(plist.ITSAppUsesNonExemptEncryption, false);
assert.equal(plist.NSFaceIDUsageDescription, undefined);
assert.equal(plist.UIUserInterfaceStyle, 'Dark');
// Split View and windows on an iPad need these three.
assert.equal(plist.UIRequiresFullScreen, false);
assert.equal(plist['UISupportedInterfaceOrientations~ipad'].length, 4);
assert(plist.UIApplicationSceneManifest, 'The app declares no scene.');

// Expo links a precompiled library where it has one, and a patch to its source then does nothing.
const patched = readdirSync('patches').map((name) => name.split('+').slice(0, -1).join('/'));
const { configuration } = ask('expo-modules-autolinking resolve --platform apple');
assert.deepEqual(configuration?.buildFromSource, patched);

console.log('Info.plist has its keys, and each patched library is built from source.');
