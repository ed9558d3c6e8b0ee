import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors, MIN_FONT_SIZE, typography, withOpacity } from '@/src/theme';
import { formatPathTempos, pathTempos } from '@/src/theory/time/planner/describe';
import type { Path } from '@/src/theory/time/planner/plan';
import { Text } from '../ui/Text';
import { treadLabel, type TempoAxis } from './staircaseGeometry';
import { StaircaseMarkings } from './StaircaseMarkings';
import { StaircasePlayhead } from './StaircasePlayhead';

const SIZES = {
  large: { stroke: 3, fontSize: typography.value.fontSize, labelHeight: 28 },
  small: { stroke: 2, fontSize: MIN_FONT_SIZE, labelHeight: 18 },
};

interface Props {
  path: Path;
  size: keyof typeof SIZES;
  width: number;
  /** The height of the stairs alone. The markings hang below. */
  height: number;
  heightOf: TempoAxis;
  /** Behind each tempo, to hide a line that would run through it. */
  labelBackground?: string;
  /** Given for the selected path, which is lit and follows the sound. */
  moment: LiveMoment | null;
}

/** A tread for each tempo, and a marking under each change. Whatever holds it puts it in words. */
export function Staircase(props: Props): ReactNode {
  const { path, size, width, height, heightOf, labelBackground, moment } = props;
  const { stroke, fontSize, labelHeight } = SIZES[size];
  const tempos = pathTempos(path);
  const tops = tempos.map(heightOf);
  const treadWidth = width / tempos.length;
  const ink = moment ? colors.accent : colors.label;
  const tread = {
    width: treadWidth,
    borderTopWidth: stroke,
    borderColor: ink,
    backgroundColor: withOpacity(ink, 0.12),
  };
  const figure = { top: -labelHeight - stroke / 2, fontSize, backgroundColor: labelBackground };

  return (
    <View aria-hidden style={[styles.staircase, { width }]}>
      <View style={{ height }}>
        {formatPathTempos(path).map((tempo, index) => {
          const place = { left: index * treadWidth, top: tops[index] - stroke / 2 };
          const isTarget = path.matches && index === path.steps.length;
          return (
            <View key={index} style={[styles.tread, tread, place]}>
              <Text
                variant="value"
                color={isTarget ? colors.teal : colors.text}
                allowFontScaling={false}
                style={[styles.figure, figure]}
              >
                {treadLabel(tempo, treadWidth, fontSize)}
              </Text>
            </View>
          );
        })}
        {path.steps.map((_, index) => {
          const left = (index + 1) * treadWidth;
          const top = Math.min(tops[index], tops[index + 1]) - stroke / 2;
          const rise = Math.abs(tops[index] - tops[index + 1]) + stroke;
          const riser = { left: left - stroke / 2, top, width: stroke, height: rise };
          return (
            <Fragment key={index}>
              <View
                style={[styles.leader, { left, top, backgroundColor: withOpacity(ink, 0.4) }]}
              />
              <View style={[styles.riser, riser, { backgroundColor: ink }]} />
            </Fragment>
          );
        })}
        {moment && (
          <StaircasePlayhead
            moment={moment}
            tops={tops}
            treadWidth={treadWidth}
            diameter={stroke * 5}
          />
        )}
      </View>
      <StaircaseMarkings steps={path.steps} size={size} stairsWidth={width} moment={moment} />
    </View>
  );
}

const styles = StyleSheet.create({
  staircase: { pointerEvents: 'none' },
  riser: { position: 'absolute' },
  tread: { position: 'absolute', bottom: 0, alignItems: 'center' },
  figure: { position: 'absolute', paddingHorizontal: 1.5 },
  leader: { position: 'absolute', bottom: -4, width: 1, marginLeft: -0.5 },
});
