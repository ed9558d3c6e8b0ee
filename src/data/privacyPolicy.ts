/** The page at the App Store listing's privacy policy address must say the same. */
export const PRIVACY_POLICY = [
  {
    title: 'Nothing is collected',
    text: 'Sesqui has no account, no server, no analytics and no advertising. It sends nothing about you or your work to its makers, or to anyone else.',
  },
  {
    title: 'The microphone',
    text: 'Sesqui listens only after you start the Tuner or a recording. The Tuner keeps no sound, and a recording is saved on this device. You can take the permission back in your device’s Settings, under Privacy & Security.',
  },
  {
    title: 'Your work',
    text: 'Your settings, inputs, saved work and audio are kept on this device, and in its backups if you make them. They go elsewhere only when you copy or share them. “Delete all saved data” removes them from the device, and so does deleting the app.',
  },
  {
    title: 'Trial and purchase',
    text: 'Apple handles the purchase, and Sesqui never sees your name or payment details. The state of your trial and purchase is kept in this device’s keychain, where it can outlast the app.',
  },
];
