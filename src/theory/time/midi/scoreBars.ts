import { firstIndexWhere } from '../../bisect';
import { formatGrouped } from '../../format';
import { accept, refuse, type Parsed } from '../../parse/parsed';
import { TRACK_METER_LIMITS } from '../../parse/trackWords';
import { inRange } from '../../range';
import { quartersIn, usualMeter, type Meter } from '../meter';
import { MAX_TRACK_BARS } from '../track/clickTrack';
import type { PlacedEvent } from './midiTimeline';

/** Programs put events a tick or two off the barline. This is a 256th note. */
const SLACK_QUARTERS = 1 / 64;

export interface ScoreBar {
  meter: Meter;
  fromQuarters: number;
  toQuarters: number;
  markers: string[];
}

interface Signature {
  quarters: number;
  pulses: number;
  denominator: number;
}

const DEFAULT_SIGNATURE: Signature = { quarters: 0, pulses: 4, denominator: 4 };

function isTrackMeter(pulses: number, denominator: number): boolean {
  return (
    inRange(pulses, TRACK_METER_LIMITS.pulses) &&
    TRACK_METER_LIMITS.denominators.includes(denominator)
  );
}

/** For a bar that the next signature cuts short, such as a pickup: in the longest pulses that fit. */
function shortMeter(quarters: number, signature: Signature): Meter {
  const pulsesOf = (denominator: number): number => Math.round((quarters * denominator) / 4);
  const fits = (denominator: number): boolean =>
    isTrackMeter(pulsesOf(denominator), denominator) &&
    Math.abs((4 * pulsesOf(denominator)) / denominator - quarters) < SLACK_QUARTERS;
  const candidates = TRACK_METER_LIMITS.denominators.map((parts) => parts * signature.denominator);
  const denominator = candidates.find(fits) ?? signature.denominator;
  return usualMeter(Math.max(1, pulsesOf(denominator)), denominator);
}

/** The last bar is the one that the tracks end in, or that the last signature or marker opens. */
function lastQuartersOf(events: PlacedEvent[]): number {
  return events.reduce((last, { type, quarters }) => {
    const opensBar = type === 'meter' || type === 'marker';
    return Math.max(last, opensBar ? quarters + 2 * SLACK_QUARTERS : quarters);
  }, 0);
}

/** MIDI has no barlines. They follow from its time signatures, each of which starts a bar. */
export function scoreBars(events: PlacedEvent[]): Parsed<ScoreBar[]> {
  const signatures = [DEFAULT_SIGNATURE, ...events.filter((event) => event.type === 'meter')];
  const bars: ScoreBar[] = [];

  for (const [index, signature] of signatures.entries()) {
    const { pulses, denominator } = signature;
    if (!isTrackMeter(pulses, denominator)) {
      return refuse(`This file has a bar of ${pulses}/${denominator}, which a track can’t hold.`);
    }
    const next: Signature | undefined = signatures[index + 1];
    const endQuarters = next?.quarters ?? lastQuartersOf(events);
    const meter = usualMeter(pulses, denominator);
    const barQuarters = quartersIn(meter);

    let fromQuarters = bars[bars.length - 1]?.toQuarters ?? 0;
    while (endQuarters - fromQuarters > SLACK_QUARTERS) {
      if (bars.length === MAX_TRACK_BARS) {
        return refuse(
          `This file has over ${formatGrouped(MAX_TRACK_BARS)} bars. Export a part of it.`,
        );
      }
      const roomQuarters = next ? endQuarters - fromQuarters : Infinity;
      const isLast = roomQuarters <= barQuarters + SLACK_QUARTERS;
      const isShort = roomQuarters < barQuarters - SLACK_QUARTERS;
      const toQuarters = isLast ? endQuarters : fromQuarters + barQuarters;
      const barMeter = isShort ? shortMeter(roomQuarters, signature) : meter;
      bars.push({ meter: barMeter, fromQuarters, toQuarters, markers: [] });
      fromQuarters = toQuarters;
    }
  }
  if (bars.length === 0) return refuse('This MIDI file is empty.');

  for (const { quarters, text } of events.filter((event) => event.type === 'marker')) {
    const index = firstIndexWhere(bars, (bar) => bar.toQuarters > quarters + SLACK_QUARTERS);
    bars[Math.min(index, bars.length - 1)].markers.push(text);
  }
  return accept(bars);
}
