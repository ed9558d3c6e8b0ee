import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COUNT } from '@/src/data/modules/spectral';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import type { PartialPeak } from '@/src/dsp/spectrum/moment';
import { strongest } from '@/src/dsp/spectrum/peaks';
import { useChordSound } from '@/src/hooks/useChordSound';
import { useStored } from '@/src/hooks/useStored';
import { colors } from '@/src/theme';
import { OpenTonesButton } from '../frame/OpenTonesButton';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  partials: PartialPeak[];
  selection: PartialPeak[];
}

/** They play the partials at the cursor, and hand them over. */
export function PartialButtons({ partials, selection }: Props): ReactNode {
  const { playback } = useStored(spectrogramInputs);

  /** The selection, or without one the `count` strongest. */
  function chosen(count: number): PartialPeak[] {
    return selection.length > 0 ? selection : strongest(partials, count);
  }
  const together = useChordSound('spectrogram/partials', chosen(partials.length), playback);

  return (
    <View style={styles.row}>
      <PlayButton
        sound={together}
        label={selection.length > 0 ? 'Play selected' : 'Play together'}
        look="plain"
        flex={1}
      />
      <OpenTonesButton from="spectrogram" tones={chosen(TONE_COUNT.max)} look="plain" flex={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
