import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLayout } from '@/src/hooks/useLayout';
import { useCopy } from '@/src/hooks/useCopy';
import type { Sound } from '@/src/hooks/useSound';
import { cueTrack } from '@/src/theory/time/cue/cueTrack';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { formatMeter, formatSignature } from '@/src/theory/time/meter';
import { clickTrackText } from '@/src/theory/time/track/text';
import { offerHandovers } from '../frame/OpenInButton';
import { StayAwake } from '../frame/StayAwake';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { hitColumns } from './sharing';
import { describeStart, MIDI_HINT, tempoFigure } from './words';

interface Props {
  fit: CueFit | null;
  sound: Sound;
}

function offerCue(fit: CueFit): void {
  offerHandovers({
    from: 'duration',
    kind: 'tempo',
    value: String(fit.bpm),
    meter: formatMeter(fit.meter),
    track: clickTrackText(cueTrack(fit)),
    summary: `♩ = ${tempoFigure(fit)} in ${formatSignature(fit.meter)}. ${describeStart(fit)}.\n${MIDI_HINT}`,
  });
}

export function CueActions({ fit, sound }: Props): ReactNode {
  const { wide, compact, cramped } = useLayout();
  const copy = useCopy();
  const lesser = { iconOnly: compact, flex: compact ? undefined : 1, disabled: !fit };

  return (
    <>
      {sound.playing && <StayAwake />}
      <PlayButton sound={sound} label="Hear it" disabled={!fit} flex={2} />
      {!wide && (
        <Button
          label="Add hit"
          icon="add"
          iconOnly={cramped}
          flex={1}
          onPress={() => router.navigate('/duration/list')}
        />
      )}
      <Button
        label="Copy"
        icon="copy-outline"
        {...lesser}
        onPress={() => fit && copy(hitColumns(fit), 'the hits')}
      />
      <Button
        label="Open in…"
        icon="open-outline"
        {...lesser}
        onPress={() => fit && offerCue(fit)}
      />
    </>
  );
}
