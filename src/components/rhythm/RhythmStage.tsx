import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { soundingNotes, type TimedNote, type TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { countLevels } from '@/src/theory/time/rhythm/tree';
import { describeTuplet } from '@/src/theory/time/rhythm/words';
import { Drawing } from '../drawing/Drawing';
import { Stat, StatRow } from '../ui/Stat';
import { BeatRuler } from './BeatRuler';
import { NoteBoxes } from './NoteBoxes';
import { NoteLabels } from './NoteLabels';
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

/** A tap selects the note under it. VoiceOver selects from the table, which has room for all. */
export function RhythmStage({ timed, selected, onSelect, playing, playhead }: Props): ReactNode {
  const { stageWidth, compact } = useLayout();
  const timeline = layOutTimeline(timed, stageWidth, compact);
  const { notes } = timed;
  // While the loop plays, a solid box means "sounding", so the selected one is only outlined.
  const filled = playing || selected?.item.rest ? undefined : selected;

  function selectAt(x: number): void {
    onSelect(notes.findLast(({ startMs }) => timeline.xAt(startMs) <= x) ?? notes[0]);
  }

  const tap = Gesture.Tap()
    .withTestId('rhythm-tap')
    .maxDistance(sizes.tapSlop)
    .onEnd(({ x }, isTap) => {
      'worklet';
      if (isTap) scheduleOnRN(selectAt, x);
    });

  return (
    <View style={!compact && styles.roomy}>
      <GestureDetector gesture={tap}>
        <View collapsable={false}>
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
                <NoteBoxes timed={timed} timeline={timeline} selected={selected} filled={filled} />
              </>
            )}
          </Drawing>
          <NoteLabels notes={notes} timeline={timeline} filled={filled} playing={playing} />
        </View>
      </GestureDetector>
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
