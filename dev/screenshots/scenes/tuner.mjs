import { press } from '../actions.mjs';

/** Gives the page a microphone that hears a string being tuned up to `hz`. */
async function tuneUpTo(page, hz, vibratoCents = 0) {
  await page.evaluate(
    ([finalHz, gain]) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const context = new AudioContext();
        const string = new OscillatorNode(context, {
          type: 'sawtooth',
          frequency: finalHz * 0.985,
        });
        string.frequency.setTargetAtTime(finalHz, context.currentTime, 0.6);
        const vibrato = new OscillatorNode(context, { frequency: 5.5 });
        vibrato.connect(new GainNode(context, { gain })).connect(string.detune);
        vibrato.start();
        string.start();
        return string.connect(context.createMediaStreamDestination()).stream;
      };
    },
    [hz, vibratoCents],
  );
  await press(page, 'Start listening');
  await page.waitForTimeout(3000);
}

export const scenes = [
  {
    name: 'tuner',
    path: '/tuner?tuningId=guitar-drop-d&toleranceCents=5',
    act: (page) => tuneUpTo(page, 73.5),
  },
  {
    name: 'tuner-vibrato',
    path: '/tuner?instrumentId=violin&a4Hz=415',
    act: (page) => tuneUpTo(page, 415, 30),
  },
  { name: 'tuner-end-of-scale', path: '/tuner', act: (page) => tuneUpTo(page, 452.8) },
  { name: 'tuner-off', path: '/tuner' },
  {
    name: 'tuner-strobe',
    path: '/tuner?tuningId=guitar-7-string&transpose=-1&view=strobe&temperamentId=meantone-quarter',
    act: (page) => tuneUpTo(page, 660),
  },
  { name: 'tuner-scale', path: '/tuner?instrumentId=scale', act: (page) => tuneUpTo(page, 344.75) },
  {
    name: 'tuner-custom',
    path: '/tuner?strings=D4,G3,A3,Bb3-31,D4,Eb4-10,392.5,A4,Bb4-31,D5,Eb5-10,G5',
    act: (page) => tuneUpTo(page, 229),
  },
  {
    name: 'tuner-tunings',
    path: '/tuner?instrumentId=guitar',
    act: (page) => press(page, 'Tuning'),
  },
];
