import { centsBetween } from '@/src/theory/pitch/frequency';
import { FLOOR_DB } from './level';

/** Mains and its transformer buzz. At A440 each lies at least 35 cents from any note. */
const HUM_HZ = [50, 60, 100, 120];
const HUM_WIDTH_CENTS = 25;
/** Anything louder at those pitches is taken to be played. */
const LOUDEST_HUM_DB = -40;

/** Hum is part of the room's sound, so whatever rises this far above the room was played. */
const PLAYED_DB = 6;
/** About a decibel a second: slow enough that a held note is not soon taken for the room. */
const ROOM_RISE_DB_PER_FRAME = 0.05;
/** A microphone may open with zeros, and frames that hold some of them understate the room. */
const OPENING_FRAMES = 3;

/**
 * Hum is as periodic as any note. It is known by its pitch, and by being the quietest thing heard
 * of late, so the detector needs every frame, including those with no pitch.
 */
export function createHumDetector(): (hz: number | null, levelDb: number) => boolean {
  /** The quietest level of late. It falls at once, and rises slowly. */
  let roomDb = FLOOR_DB;
  let framesHeard = 0;

  return (hz, levelDb) => {
    framesHeard = levelDb > FLOOR_DB ? framesHeard + 1 : 0;
    roomDb =
      framesHeard > OPENING_FRAMES ? Math.min(levelDb, roomDb + ROOM_RISE_DB_PER_FRAME) : levelDb;
    return (
      hz !== null &&
      levelDb < Math.min(LOUDEST_HUM_DB, roomDb + PLAYED_DB) &&
      HUM_HZ.some((humHz) => Math.abs(centsBetween(humHz, hz)) < HUM_WIDTH_CENTS)
    );
  };
}
