import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fileRun, fileTitle } from '@/src/components/track/sharing';
import { Button } from '@/src/components/ui/Button';
import { Gauge } from '@/src/components/ui/Gauge';
import { Inset } from '@/src/components/ui/Inset';
import { Problem } from '@/src/components/ui/Problem';
import { Sheet } from '@/src/components/ui/Sheet';
import { Stat, StatRow } from '@/src/components/ui/Stat';
import { Text } from '@/src/components/ui/Text';
import { useServices } from '@/src/context/services';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { formatTrackTime } from '@/src/data/trackSetup';
import { clickWav, MAX_WAV_SECONDS } from '@/src/dsp/clickWav';
import { trackSequence } from '@/src/dsp/trackSequence';
import { useSlicedShare } from '@/src/hooks/track/useSlicedShare';
import { useStored } from '@/src/hooks/useStored';
import { fileName, withSavedName } from '@/src/services/sharing/fileName';
import { colors, spacing } from '@/src/theme';
import { formatCount, formatFixed } from '@/src/theory/format';

const TOO_LONG = `A WAV file holds up to ${MAX_WAV_SECONDS / 60} minutes. Shorten the track, or share it as MIDI.`;

export default function WavSheet(): ReactNode {
  const { store } = useServices();
  const values = useStored(metronomeInputs);
  const { sound, speed, countInBars } = values;
  const { percent, problem, start, cancel } = useSlicedShare();
  const anchor = useRef<View>(null);
  const sequence = trackSequence(fileRun(values), sound === 'silent' ? 'wood' : sound);
  const isTooLong = Math.round(1000 * sequence.durationSeconds) > 1000 * MAX_WAV_SECONDS;
  const message = isTooLong ? TOO_LONG : problem;

  function share(): void {
    const name = withSavedName(store, 'metronome', fileName(fileTitle(values), 'wav'));
    start(name, clickWav(sequence), anchor.current);
  }

  return (
    <Sheet title="Share as WAV">
      <StatRow>
        <Stat label="Length" value={formatTrackTime(sequence.durationSeconds)} />
        <Stat
          label="Speed"
          value={`${speed}%`}
          color={speed === 100 ? undefined : colors.warning}
        />
        <Stat label="Count-in" value={countInBars > 0 ? formatCount(countInBars, 'bar') : 'None'} />
        <Stat label="MB" value={formatFixed(clickWav(sequence).size / 1e6, 1)} />
      </StatRow>
      <Inset>
        <Text variant="caption">
          The whole track without its loop, in mono at 48 kHz.
          {sound === 'silent' && ' The sound is Silent, so the file has Wood.'}
        </Text>
        {message !== null && <Problem message={message} />}
        {percent !== null && (
          <View
            accessible
            accessibilityRole="progressbar"
            accessibilityLabel="Writing the file"
            accessibilityValue={{ min: 0, max: 100, now: percent }}
            style={styles.progress}
          >
            <Gauge share={percent / 100} color={colors.accent} />
            <Text variant="number">{percent}%</Text>
          </View>
        )}
        <View ref={anchor} collapsable={false}>
          {percent === null ? (
            <Button
              label="Share the file"
              icon="share-outline"
              look="primary"
              once="share"
              disabled={isTooLong}
              onPress={share}
            />
          ) : (
            <Button label="Cancel" once="share" onPress={cancel} />
          )}
        </View>
      </Inset>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
