import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import type { RhythmEditing } from '@/src/hooks/rhythm/useRhythm';
import { spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { noteName } from '@/src/theory/time/noteValue';
import {
  nestTuplet,
  removeTuplet,
  stepLength,
  toggleRest,
  type Edited,
} from '@/src/theory/time/rhythm/edits';
import type { TimedNote } from '@/src/theory/time/rhythm/timing';
import { formatTuplet } from '@/src/theory/time/rhythm/tree';
import { describeSlots } from '@/src/theory/time/rhythm/words';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

interface Action {
  disabled: boolean;
  onPress(): void;
}

function openTupletSheet(focus: 'n' | 'm'): void {
  router.navigate({ pathname: '/rhythm/tuplet', params: { focus } });
}

interface Props {
  editing: RhythmEditing;
}

/** Edits the selected note, and the tuplet that it is in. */
export function SelectionEditor({ editing }: Props): ReactNode {
  const { timed, note, tuplet, select, apply } = editing;
  const { compact } = useLayout();
  const { n, m, division } = tuplet.item;
  const name = formatTuplet(tuplet.item);
  const { startMs } = note ?? tuplet;
  const previous = timed.notes.findLast((each) => each.startMs < startMs);
  const next = timed.notes.find((each) => each !== note && each.startMs >= startMs);

  function moveTo(other: TimedNote | undefined): Action {
    return { disabled: !other, onPress: () => other && select(other) };
  }

  function editNote(edit: (target: TimedNote) => Edited): Action {
    return { disabled: !note, onPress: () => note && apply(edit(note)) };
  }

  return (
    <>
      <SectionBar
        title="Selected"
        note={note ? `${capitalize(describeSlots(note))} of the ${name}` : `The whole ${name}`}
      />
      <ValueGrid>
        <ValueCell label="Notes" value={String(n)} onPress={() => openTupletSheet('n')} />
        <ValueCell label="In the time of" value={String(m)} onPress={() => openTupletSheet('m')} />
        <ValueCell
          label="Value"
          value={noteName({ division })}
          picture={<NoteGlyph note={{ division }} size={24} />}
          onPress={() => openTupletSheet('n')}
        />
      </ValueGrid>
      <Inset>
        <View style={styles.buttons}>
          <Button
            label="Nest"
            once="nest"
            icon={compact ? undefined : 'git-network-outline'}
            flex={1}
            {...editNote(nestTuplet)}
          />
          <Button
            label={note?.item.rest ? 'Make note' : 'Make rest'}
            once="rest"
            flex={1}
            {...editNote(toggleRest)}
          />
          <Button
            label={`Remove ${name}`}
            once="remove"
            icon={compact ? undefined : 'trash-outline'}
            flex={1}
            disabled={tuplet.inside.length === 0}
            onPress={() => apply(removeTuplet(tuplet))}
          />
        </View>
        <View style={styles.buttons}>
          <IconButton icon="chevron-back" label="Previous note" {...moveTo(previous)} />
          <Button label="Shorter" flex={1} {...editNote((target) => stepLength(target, -1))} />
          <Button label="Longer" flex={1} {...editNote((target) => stepLength(target, 1))} />
          <IconButton icon="chevron-forward" label="Next note" {...moveTo(next)} />
        </View>
      </Inset>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
