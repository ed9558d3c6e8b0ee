import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Module } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import { ModuleTile, type TileShape } from './ModuleTile';

const BROAD_TILE_FROM = 340;

interface Props {
  title: string;
  modules: Module[];
}

/** Rows of `across`, with the short row first, where the long names are. */
function inRows(modules: Module[], across: number): Module[][] {
  if (modules.length <= across) return [modules];
  return [...inRows(modules.slice(0, -across), across), modules.slice(-across)];
}

export function ModuleGroup({ title, modules }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const { wide, compact, cramped } = useLayout();
  const narrowAcross = cramped ? 2 : 3;
  const rows = inRows(modules, wide ? 5 : narrowAcross);
  const gap = compact ? spacing.sm : spacing.md;

  function shapeIn(row: Module[]): TileShape {
    if (compact) return 'small';
    return width / row.length >= BROAD_TILE_FROM ? 'broad' : 'tall';
  }

  return (
    <View style={{ gap, flexGrow: modules.length }}>
      <View style={styles.heading}>
        <Text variant="section" accessibilityRole="header">
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, { gap }]}>
          {row.map((module) => (
            <ModuleTile key={module.id} module={module} shape={shapeIn(row)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  row: { flexGrow: 1, flexDirection: 'row' },
});
