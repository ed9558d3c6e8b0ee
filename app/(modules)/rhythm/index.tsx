import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FieldCell } from '@/src/components/editor/FieldCell';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { Groupings } from '@/src/components/rhythm/Groupings';
import { RhythmStage } from '@/src/components/rhythm/RhythmStage';
import { SelectionEditor } from '@/src/components/rhythm/SelectionEditor';
import { noteTableText, rhythmText } from '@/src/components/rhythm/shareText';
import { TupletList } from '@/src/components/rhythm/TupletList';
import { useNoteTable } from '@/src/components/rhythm/useNoteTable';
import { Button } from '@/src/components/ui/Button';
import { Inset } from '@/src/components/ui/Inset';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { ValueGrid } from '@/src/components/ui/ValueGrid';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { useLayout } from '@/src/hooks/useLayout';
import { useRhythm } from '@/src/hooks/rhythm/useRhythm';
import { useRhythmLoop } from '@/src/hooks/rhythm/useRhythmLoop';
import { useCopy } from '@/src/hooks/useCopy';
import { rhythmScore } from '@/src/theory/musicxml/rhythmScore';
import { describeTotal } from '@/src/theory/time/rhythm/words';

export default function RhythmScreen(): ReactNode {
  const editing = useRhythm();
  const { timed, note, select } = editing;
  const { sound, playhead } = useRhythmLoop();
  const noteTable = useNoteTable(editing);
  const { wide, compact } = useLayout();
  const copy = useCopy();
  const copyTable = (): void => copy(noteTableText(timed), 'the table');

  return (
    <ModuleFrame
      moduleId="rhythm"
      shareText={() => rhythmText(timed)}
      shareFiles={[musicXmlShare(() => rhythmScore(timed))]}
      stage={
        <RhythmStage
          timed={timed}
          selected={note}
          onSelect={select}
          playing={sound.playing}
          playhead={playhead}
        />
      }
      controls={
        <>
          {wide && <SectionBar title="Parameters" />}
          <ValueGrid>
            <FieldCell inputs={rhythmInputs} name="bpm" />
            <FieldCell inputs={rhythmInputs} name="beatUnit" />
            <FieldCell inputs={rhythmInputs} name="referenceClick" label="Ref. click" />
          </ValueGrid>
          {wide && <SelectionEditor editing={editing} />}
          {wide && <TupletList editing={editing} />}
        </>
      }
      results={<SectionBar title="Notes" note={compact ? describeTotal(timed) : undefined} />}
      rows={noteTable}
      details={
        <>
          <Groupings notes={timed.notes} />
          {!wide && (
            <Inset>
              <Button label="Copy table" icon="copy-outline" onPress={copyTable} />
            </Inset>
          )}
        </>
      }
      actions={
        <>
          <PlayButton sound={sound} label="Play loop" flex={wide ? 4 : 1} />
          {wide ? (
            <Button label="Copy" icon="copy-outline" flex={1} onPress={copyTable} />
          ) : (
            <Button
              label="Edit tuplets"
              icon="git-network-outline"
              flex={1}
              onPress={() => router.navigate('/rhythm/editor')}
            />
          )}
        </>
      }
    />
  );
}
