import { press } from '../actions.mjs';

/** Gives the page a microphone that hears a string being tuned up to `hz`. */
async function tuneUpTo(page, hz) {
  await page.evaluate((finalHz) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const string = new OscillatorNode(context, { type: 'sawtooth', frequency: finalHz * 0.985 });
      string.frequency.setTargetAtTime(finalHz, context.currentTime, 0.6);
      string.start();
      return string.connect(context.createMediaStreamDestination()).stream;
    };
  }, hz);
  await press(page, 'Start listening');
  await page.waitForTimeout(3000);
}

export const scenes = [
  {
    name: 'tuner',
    path: '/tuner?tuningId=guitar-drop-d&toleranceCents=5',
    act: (page) => tuneUpTo(page, 73.5),
  },
  { name: 'tuner-off', path: '/tuner' },
  {
    name: 'tuner-strobe',
    path: '/tuner?tuningId=guitar-7-string&transpose=-1&view=strobe&temperamentId=meantone-quarter',
    act: (page) => tuneUpTo(page, 660),
  },
  {
    name: 'tuner-tunings',
    path: '/tuner?instrumentId=guitar',
    act: (page) => press(page, 'Tuning'),
  },
];
