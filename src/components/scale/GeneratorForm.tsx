import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, typography } from '@/src/theme';
import type { Parsed } from '@/src/theory/parse/parsed';
import type { Degree } from '@/src/theory/scale/scale';
import { FormRow, Labeled } from '../editor/FormRow';
import { SheetBox } from '../editor/SheetBox';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { SectionBar } from '../ui/SectionBar';

interface Props {
  title: string;
  boxes: { label: string; initial: string }[];
  /** Takes the text of each box. */
  generate(...texts: string[]): Parsed<Degree[]>;
  onUse(degrees: Degree[]): void;
}

/** A few boxes that make a scale. */
export function GeneratorForm({ title, boxes, generate, onUse }: Props): ReactNode {
  const [texts, setTexts] = useState(boxes.map(({ initial }) => initial));
  const degrees = generate(...texts);

  function submit(): boolean {
    if (degrees.ok) onUse(degrees.value);
    return degrees.ok;
  }

  return (
    <>
      <SectionBar title={title} />
      <Inset>
        <FormRow>
          {boxes.map(({ label }, index) => (
            <Labeled key={label} label={label}>
              <SheetBox
                label={label}
                keyboard="numbers"
                value={texts[index]}
                refused={!degrees.ok && degrees.message.startsWith(label)}
                onChangeText={(typed) =>
                  setTexts(texts.map((text, at) => (at === index ? typed : text)))
                }
                onReturn={submit}
                style={[typography.value, styles.box]}
              />
            </Labeled>
          ))}
          <View style={styles.button}>
            <Button
              label="Use"
              spokenLabel={`Use the ${title.toLowerCase()}`}
              disabled={!degrees.ok}
              onPress={submit}
            />
          </View>
        </FormRow>
        {!degrees.ok && <Problem message={degrees.message} />}
      </Inset>
    </>
  );
}

const styles = StyleSheet.create({
  box: { height: sizes.button },
  button: { width: 80 },
});
