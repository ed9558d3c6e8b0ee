import type { ReactNode } from 'react';
import { InputSheet } from '@/src/components/editor/InputSheet';
import { ListSheet } from '@/src/components/hits/ListSheet';
import { cueOf } from '@/src/data/cueSetup';
import { durationInputs } from '@/src/data/modules/duration';
import { useStored } from '@/src/hooks/useStored';

/** It asks for the frame rate first, if there is none. */
export default function ListRoute(): ReactNode {
  const cue = cueOf(useStored(durationInputs));
  return cue ? (
    <ListSheet cue={cue} />
  ) : (
    <InputSheet inputs={durationInputs} name="frameRate" index={0} />
  );
}
