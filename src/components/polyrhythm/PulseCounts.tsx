import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Stream } from '@/src/data/streams';
import { colors, type TextVariant } from '@/src/theme';
import { Text } from '../ui/Text';
import { streamInk } from './streamLook';

interface Props {
  streams: Stream[];
  /** Which of them. Without it, all. */
  indexes?: number[];
  separator: string;
  variant: TextVariant;
}

/** The streams' counts in a line, each in its color. */
export function PulseCounts({ streams, indexes, separator, variant }: Props): ReactNode {
  return (
    <Text variant={variant} color={colors.textDimmed} style={styles.line}>
      {(indexes ?? [...streams.keys()]).map((index, order) => (
        <Fragment key={index}>
          {order > 0 && separator}
          <Text variant={variant} color={streamInk(streams, index)}>
            {streams[index].pulses}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
