import { sum } from '@/src/theory/sum';
import {
  modulationClicks,
  type ModulationBar,
  type ModulationVoice,
} from '@/src/theory/time/modulationBars';
import type { Click, ClickSequence } from './clickSequence';
import { finiteSequence } from './finiteSequence';

/** The pivot has a sound of its own and no accents, so the ear can hold it while the beat changes. */
const SOUNDS: Record<ModulationVoice, Omit<Click, 'frame'>> = {
  downbeat: { soundSetId: 'wood', role: 'strong' },
  beat: { soundSetId: 'wood', role: 'off' },
  pivot: { soundSetId: 'bell', role: 'off' },
};

export function modulationSequence(bars: ModulationBar[]): ClickSequence {
  const clicks = bars.flatMap((bar) =>
    modulationClicks(bar).map(({ position, voice }) => ({
      ...SOUNDS[voice],
      seconds: bar.startSeconds.add(bar.lengthSeconds.mul(position)),
    })),
  );
  const durationSeconds = sum(bars.map((bar) => bar.lengthSeconds.valueOf()));
  return finiteSequence(clicks, durationSeconds);
}
