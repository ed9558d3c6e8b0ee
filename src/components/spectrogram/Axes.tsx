import { Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Viewport } from '@/src/dsp/spectrum/viewport';
import type { Plot } from '@/src/hooks/spectrogram/plot';
import { colors, withOpacity } from '@/src/theme';
import { DrawnText } from '../drawing/DrawnText';
import { AtRow, AtTime } from './Anchors';
import { pitchTicks, timeTicks } from './ticks';

const OCTAVE_LINE = withOpacity(colors.text, 0.14);
/** Any nearer the right edge, a long time label would be cut off. */
const LAST_LABEL_MARGIN = 12;

interface Props {
  plot: Plot;
  /** Decides which ticks there are. */
  recent: Viewport;
  a4Hz: number;
  showsHz: boolean;
}

export function Axes({ plot, recent, a4Hz, showsHz }: Props): ReactNode {
  const { x, y, width, height } = plot.area;
  const foot = y + height;
  return (
    <>
      {pitchTicks(recent.rows, height, a4Hz).map(({ row, name, hz, isC }) => (
        <AtRow key={name} plot={plot} row={row}>
          <Rect x={x - 3} y={-0.5} width={isC ? width + 3 : 3} height={1} color={OCTAVE_LINE} />
          <DrawnText
            text={name}
            x={10}
            baseline={4}
            align="left"
            face={isC ? 'monoBold' : 'mono'}
            color={isC ? colors.text : colors.label}
          />
          {showsHz && <DrawnText text={hz.toFixed(0)} x={x - 8} baseline={4} align="right" />}
        </AtRow>
      ))}
      <Rect x={x} y={foot} width={width} height={1} color={colors.border} />
      {timeTicks(recent.timeMs, width).map(({ timeMs, label }) => (
        <AtTime key={timeMs} plot={plot} timeMs={timeMs} endMargin={LAST_LABEL_MARGIN}>
          <Rect x={-0.5} y={foot} width={1} height={5} color={colors.line} />
          <DrawnText text={label} x={0} baseline={foot + 18} />
        </AtTime>
      ))}
    </>
  );
}
