import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTrackTime } from '@/src/data/trackSetup';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { formatMeter, formatSignature } from '@/src/theory/time/meter';
import { sameNote } from '@/src/theory/time/noteValue';
import type { TempoChange, TrackRow } from '@/src/theory/time/track/clickTrack';
import { meterWord } from '@/src/theory/time/track/text';
import type { TimedBar } from '@/src/theory/time/track/timing';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Row } from '../ui/Row';
import { MoreButton } from '../ui/RowButtons';
import { Text } from '../ui/Text';
import { Fermata } from './Fermata';
import { MarkBox } from './MarkBox';
import { openRowSheet } from './openRowSheet';
import { TempoMark } from './TempoMark';
import { briefBpm, nameBars, sentence, speakTempo } from './words';

export const LINE_HEIGHT = sizes.touchTarget + 1;

const FONT_SIZE = typography.caption.fontSize;
const NOTE_SIZE = 20;
/** In characters. A longer one is shown without its groups. */
const LONGEST_METER = 9;
/** In characters. A longer one has a line of its own, under the bar and the meter. */
const LONGEST_INLINE_MARK = 3;

export function ColumnHeadings(): ReactNode {
  return (
    <View aria-hidden style={styles.headings}>
      <Text variant="label" style={styles.bar}>
        Bar
      </Text>
      <Text variant="label" style={styles.meter}>
        Meter
      </Text>
      <Text variant="label" style={styles.tempo}>
        Tempo
      </Text>
      <Text variant="label" style={styles.time} fit>
        Starts
      </Text>
    </View>
  );
}

interface LineProps {
  /** The row's first. */
  bar: TimedBar;
  looped: boolean;
}

interface RowProps extends LineProps {
  row: TrackRow;
  current: boolean;
  onStartFrom(bar: TimedBar): void;
}

/** Memoized, so that playing redraws only the two rows whose turn ends and begins. */
export const RowLine = memo(function RowLine({
  row,
  bar,
  looped,
  current,
  onStartFrom,
}: RowProps): ReactNode {
  const { mark, meter, barCount, tempo } = row;
  const name = nameBars(bar.number, barCount);
  const time = formatTrackTime(bar.startSeconds);
  const spelled = meterWord(meter);
  const ink = current ? colors.accent : colors.text;
  const markBox = mark && <MarkBox mark={mark} size={18} color={ink} />;
  const hasLongMark = (mark?.length ?? 0) > LONGEST_INLINE_MARK;

  return (
    <View style={styles.line}>
      <Row
        label={sentence(
          name,
          mark && `mark ${mark}`,
          formatMeter(meter),
          tempo && speakTempo(tempo, bar),
          `starts at ${time}`,
        )}
        selected={current}
        onPress={() => onStartFrom(bar)}
        accessory={
          <MoreButton
            label={`Edit ${name.toLowerCase()}`}
            onPress={() => openRowSheet(bar.rowIndex)}
          />
        }
      >
        <View style={styles.barAndMeter}>
          <View style={styles.columns}>
            <View style={[styles.cell, styles.wrapping, styles.bar]}>
              <Text
                variant="number"
                color={current ? colors.accent : colors.textSecondary}
                allowFontScaling={false}
                style={styles.figure}
              >
                {bar.number}
              </Text>
              {!hasLongMark && markBox}
            </View>
            <Text variant="value" color={ink} fit style={[styles.meter, styles.figure]}>
              {spelled.length > LONGEST_METER ? formatSignature(meter) : spelled}
              <Text variant="smallNumber"> ×{barCount}</Text>
            </Text>
          </View>
          {hasLongMark && <View style={styles.cell}>{markBox}</View>}
        </View>
        <View style={[styles.cell, styles.wrapping, styles.tempo]}>
          {tempo && <TempoCell tempo={tempo} bar={bar} color={ink} />}
        </View>
        <Text variant="smallNumber" fit style={[styles.time, styles.figure]}>
          {time}
        </Text>
      </Row>
      {looped && <View style={styles.loop} />}
    </View>
  );
});

export function HoldLine({ bar, looped }: LineProps): ReactNode {
  const seconds = formatDecimal(bar.holdSeconds, 3);
  const time = formatTrackTime(bar.startSeconds - bar.holdSeconds);
  return (
    <View style={styles.line}>
      <Row
        label={`Hold, ${seconds} seconds, starts at ${time}`}
        accessory={
          <MoreButton
            label={`Edit the hold before bar ${bar.number}`}
            onPress={() => openRowSheet(bar.rowIndex)}
          />
        }
      >
        <View style={styles.bar} />
        <View style={[styles.cell, styles.meter]}>
          <Fermata size={16} color={colors.textSecondary} />
          <Text variant="caption" fit>
            Hold
          </Text>
        </View>
        <Text
          variant="number"
          color={colors.textSecondary}
          fit
          style={[styles.tempo, styles.figure]}
        >
          {seconds} s
        </Text>
        <Text variant="smallNumber" fit style={[styles.time, styles.figure]}>
          {time}
        </Text>
      </Row>
      {looped && <View style={styles.loop} />}
    </View>
  );
}

function TempoCell({
  tempo,
  bar,
  color,
}: {
  tempo: TempoChange;
  bar: TimedBar;
  color: string;
}): ReactNode {
  if (tempo.kind !== 'modulation') {
    const end = tempo.kind === 'ramp' ? `→${briefBpm(tempo.endBpm)}` : '';
    return (
      <TempoMark unit={tempo.unit} fontSize={FONT_SIZE} color={color}>
        {briefBpm(tempo.bpm) + end}
      </TempoMark>
    );
  }
  const { column, row } = tempo.pivot;
  return (
    <>
      <NoteGlyph note={column} size={NOTE_SIZE} color={color} />
      <Text variant="value" color={color} allowFontScaling={false} style={styles.figure}>
        =
      </Text>
      <NoteGlyph note={row} size={NOTE_SIZE} color={color} />
      <View style={styles.result}>
        <Text variant="smallNumber" color={color}>
          (
        </Text>
        {!sameNote(row, bar.unit) && <NoteGlyph note={bar.unit} size={FONT_SIZE} color={color} />}
        <Text variant="smallNumber" color={color}>
          {briefBpm(bar.bpm)})
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  line: { height: LINE_HEIGHT },
  cell: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  result: { flexDirection: 'row', alignItems: 'center' },
  figure: { fontSize: FONT_SIZE },
  bar: { flex: 5.5 },
  meter: { flex: 9 },
  barAndMeter: { flexGrow: 5.5 + 9, flexBasis: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tempo: { flex: 9.5 },
  time: { width: 56, textAlign: 'right' },
  loop: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.teal },
});
