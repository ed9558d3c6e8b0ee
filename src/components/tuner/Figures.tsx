import { Skia, Text as SkiaText, type SkFont } from '@shopify/react-native-skia';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { TypefacesContext } from '@/src/context/typefaces';
import { useSharedHeard } from '@/src/hooks/tuner/useSharedHeard';
import { useSpokenReading } from '@/src/hooks/tuner/useSpokenReading';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';
import { colors, MONO_ADVANCE, textScaleLimit, typography } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import type { TunerReading } from '@/src/theory/pitch/tunerReading';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';

const LABELS = ['Heard Hz', 'Cents', 'Target Hz'];

function figuresOf({ reading }: Pick<Heard, 'reading'>): string[] {
  if (!reading) return LABELS.map(() => '–');
  const { hz, cents, target, isFar } = reading;
  // Tenths are no use, and do not fit, when the note is far from every target.
  return [formatFixed(hz, 2), formatSigned(cents, isFar ? 0 : 1), formatFixed(target.hz, 2)];
}

function inWords(reading: TunerReading | null): string {
  if (!reading) return 'No reading yet';
  return figuresOf({ reading })
    .map((figure, column) => `${LABELS[column]}: ${figure}`)
    .join(', ');
}

interface Props {
  listener: PitchListener;
  /** Whether the note still sounds. */
  live: boolean;
  centsColor: string;
}

/** The numbers change at each reading, so Skia draws them from a shared value. */
export function Figures({ listener, live, centsColor }: Props): ReactNode {
  const figures = useSharedHeard(listener, figuresOf);
  const spoken = useSpokenReading(listener);
  const { monoBold } = use(TypefacesContext);
  const { fontScale } = useWindowDimensions();
  const size = typography.figure.fontSize * Math.min(fontScale, textScaleLimit.fitted);
  const font = monoBold && Skia.Font(monoBold, size);
  const liveColors = [colors.text, centsColor, colors.text];

  return (
    <>
      <Drawing label={inWords(spoken)} style={{ height: size * 1.4 }}>
        {({ width }) =>
          LABELS.map((label, column) => (
            <Figure
              key={label}
              figures={figures}
              column={column}
              centerX={(width * (column + 0.5)) / LABELS.length}
              font={font}
              size={size}
              color={live ? liveColors[column] : colors.label}
            />
          ))
        }
      </Drawing>
      <View aria-hidden style={styles.labels}>
        {LABELS.map((label) => (
          <Text key={label} variant="label" style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
    </>
  );
}

interface FigureProps {
  figures: SharedValue<string[]>;
  column: number;
  centerX: number;
  font: SkFont | null;
  size: number;
  color: string;
}

function Figure({ figures, column, centerX, font, size, color }: FigureProps): ReactNode {
  const text = useDerivedValue(() => figures.get()[column]);
  const x = useDerivedValue(() => centerX - (text.get().length * size * MONO_ADVANCE) / 2);
  return <SkiaText text={text} x={x} y={size} font={font} color={color} />;
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
});
