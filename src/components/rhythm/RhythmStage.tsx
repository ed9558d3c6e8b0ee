import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { soundingNotes, type TimedNote, type TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { countLevels } from '@/src/theory/time/rhythm/tree';
import { describeTuplet } from '@/src/theory/time/rhythm/words';
import { Drawing } from '../drawing/Drawing';
import { Stat, StatRow } from '../ui/Stat';
import { BeatRuler } from './BeatRuler';
import { NoteBox } from './NoteBox';
import { SoundingLight } from './SoundingLight';
import { layOutTimeline } from './timeline';
import { TupletBracket } from './TupletBracket';

interface Props {
  timed: TimedRhythm;
  selected: TimedNote | undefined;
  onSelect(note: TimedNote): void;
  playing: boolean;
  playhead: SharedValue<number | null>;
}

export function RhythmStage({ timed, selected, onSelect, playing, playhead }: Props): ReactNode {
  const { stageWidth, compact } = useLayout();
  const timeline = layOutTimeline(timed, stageWidth, compact);

  return (
    <View style={!compact && styles.roomy}>
      <View>
        <Drawing
          label={`The rhythm to scale: ${timed.tuplets.map(describeTuplet).join('; ')}`}
          style={{ height: timeline.height }}
        >
          {() => (
            <>
              {timed.tuplets.map((tuplet) => (
                <TupletBracket key={tuplet.path.join()} tuplet={tuplet} timeline={timeline} />
              ))}
              <BeatRuler timed={timed} timeline={timeline} />
              {playing && <SoundingLight timed={timed} timeline={timeline} playhead={playhead} />}
            </>
          )}
        </Drawing>
        {timed.notes.map((note) => (
          <NoteBox
            key={note.number}
            note={note}
            timeline={timeline}
            selected={note === selected}
            playing={playing}
            onSelect={onSelect}
          />
        ))}
      </View>
      {!compact && (
        <StatRow>
          <Stat label="Total ms" value={formatFixed(timed.totalMs, 1)} color={colors.accent} />
          <Stat label="Beats" value={timed.totalBeats.toFraction()} />
          <Stat label="Attacks" value={String(soundingNotes(timed).length)} />
          <Stat label="Levels deep" value={String(countLevels(timed.rhythm))} />
        </StatRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
});
