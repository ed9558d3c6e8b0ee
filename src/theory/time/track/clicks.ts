import type { Meter } from '../meter';
import { countInSlots, defaultAccents, type BarSlot } from '../metronome';
import type { TimedBar } from './timing';

/** A pivot is the value that a modulation carries across the barline. */
export type BarClickRole = Exclude<BarSlot, 'mute'> | 'pivot';

export interface BarClick {
  /** The share of the bar's written length that comes before it. */
  position: number;
  role: BarClickRole;
}

/** Gives a bar's clicks, in order. */
export type ClickPattern = (bar: TimedBar, isCountIn: boolean) => BarClick[];

export type ClickChoice = 'pulses' | 'groups' | 'downbeats';

export function slotClicks(slots: BarSlot[]): BarClick[] {
  return slots.flatMap((role, index) =>
    role === 'mute' ? [] : [{ position: index / slots.length, role }],
  );
}

/** In 3/4 or 2/2 there are no groups, and each pulse is a beat of its own. */
function beatsEveryPulse({ meterGroups, denominator }: Meter): boolean {
  return meterGroups.length === 1 && denominator < 8;
}

/** Downbeats alone would not give the tempo, so their count-in clicks the groups. */
function chosenClicks(meter: Meter, choice: ClickChoice, isCountIn: boolean): BarClick[] {
  const accents = defaultAccents(meter.meterGroups);
  function sounds(pulse: number): boolean {
    if (choice === 'downbeats' && !isCountIn) return pulse === 0;
    return choice === 'pulses' || beatsEveryPulse(meter) || accents[pulse] !== 'off';
  }
  const slots = isCountIn ? countInSlots({ meterGroups: meter.meterGroups, accents }) : accents;
  return slotClicks(slots.map((slot, pulse) => (sounds(pulse) ? slot : 'mute')));
}

/** Bars of one meter share one list of clicks. */
export function chosenPattern(choice: ClickChoice): ClickPattern {
  const byMeter = new Map<Meter, BarClick[]>();
  return ({ meter }, isCountIn) => {
    if (isCountIn) return chosenClicks(meter, choice, true);
    const clicks = byMeter.get(meter) ?? chosenClicks(meter, choice, false);
    byMeter.set(meter, clicks);
    return clicks;
  };
}
