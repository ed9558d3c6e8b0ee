import type { Meter } from '../meter';
import type { RateId, Timecode } from '../timecode';

export const MAX_HITS = 50;
export const MAX_HIT_NAME_LENGTH = 200;

/** A moment of the picture that the music should mark. Its name may be empty. */
export interface Hit {
  timecode: Timecode;
  name: string;
}

export interface Cue {
  rateId: RateId;
  /** Bar 1, unless the search moves it. */
  start: Timecode;
  meter: Meter;
  /** In the picture's order. */
  hits: Hit[];
}

/** In the picture's order, and with each hit only once. */
export function orderedHits(hits: Hit[]): Hit[] {
  const unique = new Map(hits.map((hit) => [hit.timecode + hit.name, hit]));
  const digitsOf = ({ timecode }: Hit): number => Number(timecode.replace(/:/g, ''));
  return [...unique.values()].sort((a, b) => digitsOf(a) - digitsOf(b));
}

/** What a hit is called. `number` counts from 1. */
export function hitTitle({ name }: Hit, number: number): string {
  return name || `Hit ${number}`;
}
