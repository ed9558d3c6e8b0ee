import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { durationInputs } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';
import { useSheetForm } from '@/src/hooks/useSheetForm';
import { sizes, typography } from '@/src/theme';
import { parseHit, parseHitFrames, withHits, type TypedHit } from '@/src/theory/parse/hit';
import type { Parsed } from '@/src/theory/parse/parsed';
import type { Cue, Hit } from '@/src/theory/time/cue/cue';
import { formatTimecode } from '@/src/theory/time/timecode';
import { FormRow, Labeled } from '../editor/FormRow';
import { FormSheet } from '../editor/FormSheet';
import { ResultLine } from '../editor/ResultLine';
import { SheetBox } from '../editor/SheetBox';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

interface Props {
  cue: Cue;
  /** Which hit to change. If the cue has no such hit, the sheet adds one. */
  index: number;
}

export function HitSheet({ cue, index }: Props): ReactNode {
  const [, change] = useInputs(durationInputs);
  const preview = usePreview(durationInputs);
  const nameBox = useRef<TextInput>(null);
  // A commit sorts the hits, after which the index may be another's.
  const [hitsOnOpening] = useState(cue.hits);
  const hit: Hit | undefined = hitsOnOpening[index];
  const others = hitsOnOpening.filter((each) => each !== hit);

  const form = useSheetForm({
    initial: {
      timecode: hit ? formatTimecode(hit.timecode, cue.rateId) : '',
      name: hit?.name ?? '',
    },
    parse(typed: TypedHit): Parsed<Hit[]> {
      const parsed = parseHit(typed, cue);
      return parsed.ok ? withHits(others, [parsed.value]) : parsed;
    },
    onCommit: (hits) => change({ hits }),
  });
  const { typed, parsed, problem } = form;
  const hasTimecode = parseHitFrames(typed.timecode, cue).ok;

  function remove(): void {
    form.cancel();
    change({ hits: others });
  }

  return (
    <FormSheet title={hit ? `Hit ${index + 1}` : 'New hit'} form={form}>
      <Inset>
        <ResultLine
          text={preview(parsed.ok ? { hits: parsed.value } : {}) ?? ''}
          outdated={problem !== null}
        />
        <FormRow>
          <Labeled label="Timecode" flex={3}>
            <SheetBox
              label="Timecode"
              keyboard="numbers"
              returnKeyType="next"
              autoFocus
              value={typed.timecode}
              refused={problem !== null && !hasTimecode}
              onChangeText={(timecode) => form.type({ ...typed, timecode })}
              onSubmitEditing={() => nameBox.current?.focus()}
              style={[typography.value, styles.box]}
            />
          </Labeled>
          <Labeled label="Name" flex={4}>
            <SheetBox
              ref={nameBox}
              label="Name"
              keyboard="letters"
              autoCapitalize="sentences"
              value={typed.name}
              refused={hasTimecode && !parseHit(typed, cue).ok}
              onChangeText={(name) => form.type({ ...typed, name })}
              onReturn={() => problem === null}
              style={[typography.listItem, styles.box]}
            />
          </Labeled>
        </FormRow>
        {problem === null ? (
          <Text variant="caption">Such as 01:02:14:12, or just 01021412.</Text>
        ) : (
          <Problem message={problem} />
        )}
        {hit && (
          <Button
            label="Remove"
            icon="trash-outline"
            look="destructive"
            once="remove"
            onPress={remove}
          />
        )}
      </Inset>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  box: { height: sizes.button },
});
