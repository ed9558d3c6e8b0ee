import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/src/context/services';
import { showError } from '@/src/services/toasts';
import { isAudible } from '@/src/theory/pitch/frequency';
import { melody, progression } from '@/src/theory/pitch/tones';
import { degreeHz, ROOT, type Degree } from '@/src/theory/scale/scale';
import { useHapticTick } from '../useHapticTick';
import { useSound, type Sound } from '../useSound';

const DRONE = 'scale/drone';
const WHOLE_SCALE = 'scale/whole';
const ONE_DEGREE = 'scale/degree';
/** Shorter than a melody's note, so each degree cuts off the last and the sound has no gap. */
const MS_PER_DEGREE = 500;
/** Long enough to hear it beat against the drone. */
const TAPPED_SECONDS = 2;

interface ScaleSounds {
  drone: Sound;
  wholeScale: Sound;
  /** The degree that the whole scale has reached, or null while it is silent. The root is 0. */
  reachedNumber: number | null;
  playDegree(number: number): void;
}

export function useScaleSounds(degrees: Degree[], rootHz: number): ScaleSounds {
  const { audio } = useServices();
  const tick = useHapticTick();
  const [reachedNumber, setReachedNumber] = useState(0);
  const tonesHz = [ROOT, ...degrees].map((degree) => degreeHz(rootHz, degree));

  // One note at a time, so that a scale of any length starts at once and follows edits.
  function goTo(number: number): void {
    setReachedNumber(number);
    audio.playTones(melody([tonesHz[number]]), WHOLE_SCALE, 'rich');
  }
  const wholeScale = useSound(WHOLE_SCALE, () => goTo(0));
  const goOn = useEffectEvent(() => {
    const next = tonesHz.findIndex((hz, number) => number > reachedNumber && isAudible(hz));
    if (next > 0) goTo(next);
  });
  useEffect(() => {
    if (!wholeScale.playing) return;
    const timer = setInterval(() => goOn(), MS_PER_DEGREE);
    return () => clearInterval(timer);
  }, [wholeScale.playing]);

  const drone = useSound(DRONE, () => audio.playDrone(rootHz, DRONE));
  useEffect(() => {
    if (audio.soundingIds().includes(DRONE)) audio.playDrone(rootHz, DRONE);
  }, [audio, rootHz]);

  // The Interval view has no button that would stop it.
  useEffect(() => () => audio.stop(DRONE), [audio]);

  function playDegree(number: number): void {
    if (!isAudible(tonesHz[number]))
      return showError('From this root, that degree is beyond hearing.');
    tick();
    audio.playTones(progression([[tonesHz[number]]], TAPPED_SECONDS), ONE_DEGREE, 'rich');
  }

  return {
    drone,
    wholeScale,
    reachedNumber: wholeScale.playing ? reachedNumber : null,
    playDegree,
  };
}
