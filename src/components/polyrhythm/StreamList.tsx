import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeStream,
  pulsesOf,
  STREAM_COUNT_RANGE,
  timbreName,
  type Stream,
} from '@/src/data/streams';
import { colors, spacing } from '@/src/theme';
import { describeSpacing, isHeard } from '@/src/theory/time/polyrhythm';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { MixerKeys } from './MixerKeys';
import { PolygonIcon } from './PolygonIcon';
import { streamInk } from './streamLook';

interface Props {
  baseBpm: number;
  streams: Stream[];
}

export function StreamList({ baseBpm, streams }: Props): ReactNode {
  return (
    <>
      <SectionBar title="Streams" note={`${streams.length} of ${STREAM_COUNT_RANGE.max}`} />
      {streams.map((stream, index) => {
        const apart = describeSpacing(baseBpm, pulsesOf(streams), index);
        return (
          <Row
            key={index}
            label={`${describeStream(streams, index)}, ${apart}`}
            onPress={() => router.navigate({ pathname: '/polyrhythm/stream', params: { index } })}
            accessory={<MixerKeys stream={stream} index={index} />}
          >
            <PolygonIcon corners={stream.pulses} color={streamInk(streams, index)} />
            <Text variant="figure" color={streamInk(streams, index)} style={styles.count}>
              {stream.pulses}
            </Text>
            <View style={styles.words}>
              <View style={styles.timbre}>
                <Text fit color={isHeard(stream, streams) ? colors.text : colors.textDimmed}>
                  {timbreName(stream)}
                </Text>
                <Icon name="chevron-expand" size={14} color={colors.label} />
              </View>
              <Text variant="smallNumber">{apart}</Text>
            </View>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 28, textAlign: 'center' },
  words: { flex: 1, gap: 2 },
  timbre: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
