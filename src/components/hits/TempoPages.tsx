import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { TempoSearch } from '@/src/hooks/hits/useTempoSearch';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { clamp } from '@/src/theory/range';
import { missedHits } from '@/src/theory/time/cue/fit';
import { chunks } from '../ui/chunks';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TempoNotes } from './TempoNotes';
import { describeFit, summarizeCatch, tempoFigure } from './words';

const GAP = 6;
const NARROWEST_CHIP = 80;

interface Props {
  search: TempoSearch;
}

/** The best tempos in a narrow window, as chips that page sideways. */
export function TempoPages({ search: { fits, selected, select } }: Props): ReactNode {
  const { stageWidth } = useLayout();
  const pager = useRef<ScrollView>(null);
  const [scrolledPages, setScrolledPages] = useState(0);

  const room = stageWidth - 2 * spacing.lg + GAP;
  const perPage = Math.floor(room / (NARROWEST_CHIP + GAP));
  const pages = chunks(fits, perPage);
  const page = clamp(scrolledPages, { min: 0, max: pages.length - 1 });
  const before = page * perPage;
  const startMoves = fits.some(({ startShiftFrames }) => startShiftFrames !== 0);

  const selectedX = stageWidth * pages.findIndex((chips) => chips.some((fit) => fit === selected));
  useEffect(() => {
    pager.current?.scrollTo({ x: selectedX, animated: false });
  }, [selectedX]);

  return (
    <>
      <SectionBar
        title="Best tempos"
        note={`${before + 1}–${before + pages[page].length} of ${fits.length}`}
      />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledPages(Math.round(nativeEvent.contentOffset.x / stageWidth))
        }
      >
        {pages.map((chips, index) => (
          <View key={index} style={[styles.page, { width: stageWidth }]}>
            {chips.map((fit, position) => (
              <Touchable
                key={position}
                accessibilityLabel={describeFit(fit)}
                accessibilityState={{ selected: fit === selected }}
                onPress={() => select(fit)}
                style={[
                  styles.chip,
                  { width: room / perPage - GAP },
                  fit === selected && styles.selected,
                ]}
              >
                <Text variant="smallValue" color={fit === selected ? colors.accent : undefined} fit>
                  {tempoFigure(fit)}
                </Text>
                <Text
                  variant="footnote"
                  color={missedHits(fit).length > 0 ? colors.warning : colors.teal}
                  style={styles.centered}
                >
                  {summarizeCatch(fit)}
                </Text>
                {startMoves && (
                  <Text variant="footnote">Start {formatSigned(fit.startShiftFrames, 0)} fr</Text>
                )}
              </Touchable>
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.notes}>{selected && <TempoNotes fit={selected} best={fits[0]} />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  notes: { paddingHorizontal: spacing.lg, paddingBottom: GAP },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  centered: { textAlign: 'center' },
});
