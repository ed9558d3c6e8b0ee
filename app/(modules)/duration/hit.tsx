import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InputSheet } from '@/src/components/editor/InputSheet';
import { HitSheet } from '@/src/components/hits/HitSheet';
import { cueOf } from '@/src/data/cueSetup';
import { durationInputs } from '@/src/data/modules/duration';
import { useStored } from '@/src/hooks/useStored';

/** It asks for the frame rate first, if there is none. */
export default function HitRoute(): ReactNode {
  const index = Number(useLocalSearchParams().index);
  const cue = cueOf(useStored(durationInputs));
  return cue ? (
    <HitSheet cue={cue} index={index} />
  ) : (
    <InputSheet inputs={durationInputs} name="frameRate" index={0} />
  );
}
