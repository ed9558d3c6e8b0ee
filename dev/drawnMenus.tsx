import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import type {
  Command,
  Menu,
  Menus,
  RowMenuProps,
  SymbolName,
  ToolbarProps,
} from '@/src/context/menus';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, typography } from '@/src/theme';

const ICONS: Partial<Record<SymbolName, IconName>> = {
  'arrow.triangle.2.circlepath': 'sync-outline',
  'arrow.uturn.backward': 'arrow-undo-outline',
  'arrow.uturn.forward': 'arrow-redo-outline',
  ellipsis: 'ellipsis-horizontal',
  'ellipsis.circle': 'ellipsis-horizontal-circle-outline',
  folder: 'folder-outline',
  'music.note': 'musical-notes-outline',
  pencil: 'pencil-outline',
  pianokeys: 'musical-note-outline',
  'plus.square.on.square': 'copy-outline',
  'questionmark.circle': 'help-circle-outline',
  'square.and.arrow.up': 'share-outline',
  trash: 'trash-outline',
  waveform: 'pulse-outline',
};

const MENU_WIDTH = 250;

function iconFor(symbol: SymbolName): IconName {
  return ICONS[symbol] ?? 'document-outline';
}

function MenuLine({ label, symbol, disabled, destructive, onPress }: Command): ReactNode {
  const color = destructive ? colors.error : colors.text;
  return (
    <Touchable accessibilityLabel={label} disabled={disabled} onPress={onPress} style={styles.line}>
      <Text color={color}>{label}</Text>
      <Icon name={iconFor(symbol)} color={color} />
    </Touchable>
  );
}

function MenuButton({ symbol, groups, ...button }: Menu & { color?: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [tap, setTap] = useState<{ x: number; y: number } | null>(null);
  const close = (): void => setTap(null);

  /** The menu gives the focus back as it closes, so it goes before the command opens a text box. */
  function choose(command: Command): void {
    close();
    setTimeout(command.onPress);
  }

  return (
    <>
      <IconButton
        {...button}
        icon={iconFor(symbol)}
        onPress={({ nativeEvent: { pageX = width, pageY = 0 } }) => setTap({ x: pageX, y: pageY })}
      />
      {tap && (
        <Modal transparent onRequestClose={close}>
          <Pressable accessibilityLabel="Close menu" onPress={close} style={styles.backdrop} />
          <View
            style={[
              styles.menu,
              { right: Math.max(spacing.sm, width - tap.x - spacing.xl) },
              tap.y < height * 0.7
                ? { top: tap.y + spacing.xl }
                : { bottom: height - tap.y + spacing.xl },
            ]}
          >
            {groups.map((commands, index) => (
              <View key={index} style={styles.group}>
                {commands.map((command) => (
                  <MenuLine key={command.label} {...command} onPress={() => choose(command)} />
                ))}
              </View>
            ))}
          </View>
        </Modal>
      )}
    </>
  );
}

function Toolbar({ items }: ToolbarProps): ReactNode {
  const { compact } = useLayout();
  const buttons = items.map((item) =>
    'groups' in item ? (
      <MenuButton key={item.label} {...item} />
    ) : (
      <IconButton
        key={item.label}
        label={item.label}
        icon={iconFor(item.symbol)}
        disabled={item.disabled}
        onPress={() => item.onPress()}
      />
    ),
  );
  return (
    <Stack.Screen
      options={{
        // iOS moves the title out of the buttons' way. The browser's bar does not.
        headerTitleAlign: compact ? 'left' : 'center',
        headerTitleStyle: compact ? typography.strong : typography.title,
        headerRight: () => <View style={styles.bar}>{buttons}</View>,
      }}
    />
  );
}

function RowMenu({ label, commands }: RowMenuProps): ReactNode {
  return <MenuButton label={label} symbol="ellipsis" color={colors.label} groups={[commands]} />;
}

/** Stand-ins for the top bar and the menus of iOS, which neither Chromium nor Jest has. */
export const drawnMenus: Menus = { Toolbar, RowMenu };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  // The browser's sheet switches off taps on all that is outside it, as these two are.
  backdrop: { flex: 1, pointerEvents: 'auto' },
  menu: {
    pointerEvents: 'auto',
    position: 'absolute',
    width: MENU_WIDTH,
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.well,
  },
  group: { backgroundColor: colors.surface },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
