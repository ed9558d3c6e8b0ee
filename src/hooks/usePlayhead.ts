import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '@/src/context/services';
import type { ClickPosition } from '@/src/services/audio/audioEngine';
import { clamp, type Range } from '@/src/theory/range';
import { useIsSounding } from './useSound';

const READING_INTERVAL_MS: Range = { min: 10, max: 100 };
/** The audio clock moves a buffer at a time, so a reading can trail the picture by this much. */
const CLOCK_JITTER_SECONDS = 0.05;

interface Reading extends ClickPosition {
  takenAtMs: number;
}

/** The pace can change at each whole place, such as a barline, so one reading is taken right there. */
function msToNextReading(position: ClickPosition | null): number {
  if (!position?.placesPerSecond) return READING_INTERVAL_MS.min;
  const placesLeft = Math.floor(position.place) + 1 - position.place;
  return clamp(Math.ceil((1000 * placesLeft) / position.placesPerSecond), READING_INTERVAL_MS);
}

/**
 * The place that the clicks under `soundId` have reached, or null when they are not sounding.
 * It is read from the audio clock a few times a second, and moved on in between on the UI thread.
 */
export function usePlayhead(soundId: string): SharedValue<number | null> {
  const { audio } = useServices();
  const playing = useIsSounding(soundId);
  const reading = useSharedValue<Reading | null>(null);
  const place = useSharedValue<number | null>(null);

  const { setActive } = useFrameCallback(() => {
    const latest = reading.get();
    if (!latest) return;
    const next = latest.place + (latest.placesPerSecond * (Date.now() - latest.takenAtMs)) / 1000;
    const stepBack = (place.get() ?? next) - next;
    const isJitter = stepBack > 0 && stepBack < latest.placesPerSecond * CLOCK_JITTER_SECONDS;
    if (!isJitter) place.set(next);
  }, false);

  useEffect(() => {
    if (!playing) return;
    let timer: ReturnType<typeof setTimeout>;
    function read(): void {
      const position = audio.soundingIds().includes(soundId) ? audio.clickPosition() : null;
      reading.set(position && { ...position, takenAtMs: Date.now() });
      if (!position) place.set(null);
      clearTimeout(timer);
      timer = setTimeout(read, msToNextReading(position));
    }
    read();
    // A restart stops and starts in one go, so `playing` never shows it.
    const unsubscribe = audio.subscribe(read);
    setActive(true);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setActive(false);
      reading.set(null);
      place.set(null);
    };
  }, [playing, soundId, audio, reading, place, setActive]);

  return place;
}
