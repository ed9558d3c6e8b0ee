import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { Coincidences } from '@/src/components/polyrhythm/Coincidences';
import { CompositeStrip } from '@/src/components/polyrhythm/CompositeStrip';
import { CycleStage } from '@/src/components/polyrhythm/CycleStage';
import { PolyrhythmParameters } from '@/src/components/polyrhythm/PolyrhythmParameters';
import { polyrhythmText } from '@/src/components/polyrhythm/shareText';
import { StreamList } from '@/src/components/polyrhythm/StreamList';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { polyrhythmInputs } from '@/src/data/modules/polyrhythm';
import { addStream, pulsesOf, STREAM_COUNT_RANGE } from '@/src/data/streams';
import { polyrhythmSequence } from '@/src/dsp/polyrhythmSequence';
import { usePlayhead } from '@/src/hooks/usePlayhead';
import { useLiveSound } from '@/src/hooks/useSound';
import { useStored } from '@/src/hooks/useStored';
import { useStreams } from '@/src/hooks/polyrhythm/useStreams';
import { polyrhythmScore } from '@/src/theory/musicxml/polyrhythmScore';
import { compositePattern } from '@/src/theory/time/polyrhythm';

const CYCLE = 'polyrhythm/cycle';

export default function PolyrhythmScreen(): ReactNode {
  const { baseBpm, view } = useStored(polyrhythmInputs);
  const { streams, setStreams } = useStreams();
  const sound = useLiveSound(CYCLE, polyrhythmInputs, (audio, setup) =>
    audio.schedule(polyrhythmSequence(setup.baseBpm, setup.streams), CYCLE),
  );
  const playhead = usePlayhead(CYCLE);
  const composite = compositePattern(pulsesOf(streams));
  const cycle = { streams, composite, playing: sound.playing, playhead };

  return (
    <ModuleFrame
      moduleId="polyrhythm"
      shareText={() => polyrhythmText(baseBpm, streams)}
      shareFiles={[musicXmlShare(() => polyrhythmScore(baseBpm, pulsesOf(streams)))]}
      stage={
        <>
          <CycleStage {...cycle} view={view} />
          <CompositeStrip {...cycle} />
        </>
      }
      controls={
        <>
          <PolyrhythmParameters />
          <StreamList baseBpm={baseBpm} streams={streams} />
        </>
      }
      details={
        <Coincidences baseBpm={baseBpm} streams={streams} coincidences={composite.coincidences} />
      }
      actions={
        <>
          <PlayButton sound={sound} flex={4} />
          <Button
            label="Add stream"
            icon="add"
            once="add"
            flex={1}
            disabled={streams.length === STREAM_COUNT_RANGE.max}
            onPress={() => setStreams(addStream(streams))}
          />
        </>
      }
    />
  );
}
