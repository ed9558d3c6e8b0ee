import { metronomeInputs } from '@/src/data/modules/metronome';
import { launch } from '../launch';

/** Opens the Track view on a track. `trackText` gives the track as it then stands. */
export async function launchTrack(track, query = '', options = {}) {
  const services = await launch(`/metronome?track=${encodeURIComponent(track)}${query}`, options);
  return { ...services, trackText: () => services.store.get(metronomeInputs).track };
}

export function clickSeconds(audio, seconds) {
  return audio.clicksIn(seconds).map(({ frame }) => frame / 48_000);
}
