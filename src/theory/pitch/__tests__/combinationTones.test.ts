import { integersFrom } from '../../range';
import { spectrumOf, suggestedToneHz } from '../combinationTones';
import { midiToHz } from '../frequency';

function hzOfKind(inputsHz: number[], kind: string) {
  return spectrumOf(inputsHz)
    .tones.filter((tone) => tone.kind === kind)
    .map(({ hz }) => hz)
    .sort((a, b) => a - b);
}

function reinforcedHz(inputsHz: number[]) {
  return spectrumOf(inputsHz)
    .pitches.filter((pitch) => pitch.reinforced)
    .map(({ hz }) => hz);
}

describe.each([
  { inputsHz: [400, 500], sum: [900], difference: [100], secondOrder: [300, 600], reinforced: [] },
  {
    inputsHz: [440, 660],
    sum: [1100],
    difference: [220],
    secondOrder: [220, 880],
    reinforced: [220],
  },
  {
    inputsHz: [400, 500, 600],
    sum: [900, 1000, 1100],
    difference: [100, 100, 200],
    secondOrder: [200, 300, 400, 600, 700, 800],
    reinforced: [100, 200, 400, 600],
  },
])('the chord $inputsHz', ({ inputsHz, sum, difference, secondOrder, reinforced }) => {
  it('has a sum, a difference and two second-order tones for each pair', () => {
    expect(hzOfKind(inputsHz, 'sum')).toEqual(sum);
    expect(hzOfKind(inputsHz, 'difference')).toEqual(difference);
    expect(hzOfKind(inputsHz, 'secondOrder')).toEqual(secondOrder);
  });

  it('is reinforced where tones meet each other or an input', () => {
    expect(reinforcedHz(inputsHz)).toEqual(reinforced);
  });
});

describe('combination tones', () => {
  it('names a difference with the higher tone first', () => {
    expect(spectrumOf([500, 400]).tones[0]).toMatchObject({ source: 'a−b', hz: 100 });
  });

  it('drops a second-order tone below zero', () => {
    expect(hzOfKind([100, 500], 'secondOrder')).toEqual([900]);
  });

  it('drops the zero that any tempered octave leaves', () => {
    const octaves = integersFrom(21, 96).map((midi) => [
      midiToHz(midi, 442),
      midiToHz(midi + 12, 442),
    ]);
    expect(octaves.filter((inputsHz) => hzOfKind(inputsHz, 'secondOrder').length !== 1)).toEqual(
      [],
    );
  });

  it('reinforces tones 9.4 cents apart, but not 11', () => {
    expect(reinforcedHz([440, 660.6])).toHaveLength(2);
    expect(reinforcedHz([440, 660.7])).toHaveLength(0);
  });
});

describe('noteheads', () => {
  it('gives tones that reinforce an input that input’s notehead', () => {
    expect(spectrumOf([400, 802]).noteheads).toContainEqual(
      expect.objectContaining({
        hz: 400,
        inputLetters: ['a'],
        tones: [expect.objectContaining({ source: 'b−a' })],
      }),
    );
  });

  it('draws the five differences between a cello’s measured partials as one C2', () => {
    const { noteheads } = spectrumOf([65.31, 130.84, 196.12, 261.73, 327.02, 392.51]);
    expect(noteheads.filter(({ hz }) => hz > 60 && hz < 70)).toMatchObject([{ hz: 65.31 }]);
  });

  it('keeps the exact frequency of each tone that shares one', () => {
    const pitchesHz = spectrumOf([400, 802]).pitches.map(({ hz }) => hz);
    expect(pitchesHz).toEqual(expect.arrayContaining([400, 402]));
  });

  it('adds a notehead for each fundamental that no tone sounds', () => {
    expect(spectrumOf([250, 350]).noteheads.slice(0, 2)).toMatchObject([
      { hz: 25, fundamental: 'lower', tones: [] },
      { hz: 50, fundamental: 'highest', tones: [] },
    ]);
  });
});

describe('suggestedToneHz', () => {
  it('continues the spacing at the top of the chord', () => {
    expect(suggestedToneHz([660, 440, 550])).toBe(770);
  });

  it('stays within hearing', () => {
    expect(suggestedToneHz([10_000, 18_000])).toBe(14_000);
  });
});
