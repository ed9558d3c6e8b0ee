import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import type { ModulationSound } from '@/src/hooks/useModulationSound';
import { colors, sizes, spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import {
  formatDeviation,
  formatFinalBpm,
  formatPathTempos,
  pathTempos,
} from '@/src/theory/time/planner/describe';
import type { Path } from '@/src/theory/time/planner/plan';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Staircase } from './Staircase';
import { tempoAxis } from './staircaseGeometry';

const BORDER = 1.5;
const SUMMARY_WIDTH = 128;
const PLAY_WIDTH = sizes.touchTarget + spacing.md;
const STAIRS = { top: 18, bottom: 62, height: 68 };

interface Props {
  path: Path;
  selected: boolean;
  hasFewestSteps: boolean;
  /** The sound of whichever path is selected. */
  sound: ModulationSound;
  onSelect(): void;
}

export function PathCard({ path, selected, hasFewestSteps, sound, onSelect }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const innerWidth = stageWidth - 2 * (spacing.lg + BORDER + spacing.md);
  const tempos = pathTempos(path);
  const title = formatCount(path.steps.length, 'step');
  const playing = selected && sound.playing;
  const words = [
    `${title}: ${formatPathTempos(path).join(' to ')}`,
    `deviation ${formatDeviation(path)}`,
    hasFewestSteps && 'fewest steps',
    !path.matches && 'off target',
  ];

  function togglePlay(): void {
    onSelect();
    if (selected) sound.toggle();
    else sound.play(path.steps);
  }

  return (
    <View style={styles.holder}>
      <Touchable
        accessibilityLabel={words.filter(Boolean).join(', ')}
        accessibilityState={{ selected }}
        onPress={onSelect}
        style={[styles.card, !compact && styles.inLine, selected && styles.selected]}
      >
        <View style={compact ? styles.summaryAbove : styles.summaryBeside}>
          <View style={styles.heading}>
            <Text variant="title">{title}</Text>
            {hasFewestSteps && <Badge label="Fewest steps" color={colors.teal} />}
            {!path.matches && <Badge label="Off target" color={colors.warning} />}
          </View>
          <View style={compact && styles.trailing}>
            <Text variant="value" color={path.matches ? colors.green : colors.text}>
              {formatDeviation(path)}
            </Text>
            <Text variant="label">BPM deviation</Text>
          </View>
        </View>
        <Staircase
          path={path}
          size="small"
          width={compact ? innerWidth : innerWidth - SUMMARY_WIDTH - PLAY_WIDTH}
          height={STAIRS.height}
          heightOf={tempoAxis(tempos, STAIRS.top, STAIRS.bottom)}
          moment={selected ? sound.moment : null}
        />
      </Touchable>
      <View
        style={[
          styles.play,
          compact ? styles.playAbove : styles.playBeside,
          selected && styles.playSelected,
        ]}
      >
        <IconButton
          icon={playing ? 'stop' : 'play'}
          label={`${playing ? 'Stop' : 'Hear'} ${title} to ${formatFinalBpm(path)}`}
          color={selected ? colors.onAccent : colors.accent}
          size={18}
          once={path.id}
          onPress={togglePlay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: BORDER,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  summaryBeside: { width: SUMMARY_WIDTH, gap: spacing.xs },
  summaryAbove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginLeft: PLAY_WIDTH,
    marginBottom: spacing.xs,
  },
  heading: { alignItems: 'flex-start', gap: 2 },
  trailing: { alignItems: 'flex-end' },
  play: {
    position: 'absolute',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.border,
  },
  playAbove: { top: spacing.sm + BORDER, left: spacing.md + BORDER },
  playBeside: { right: spacing.md },
  playSelected: { backgroundColor: colors.accent },
});
