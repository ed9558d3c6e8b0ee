import { MenuView } from '@expo/ui/community/menu';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Command, Menu, Menus, RowMenuProps, ToolbarProps } from '@/src/context/menus';
import { colors, sizes } from '@/src/theme';
import { Icon } from '../ui/Icon';

// Stack.Toolbar reads its children's props and never renders them, so these three are not components.

function barButton({ label, symbol, disabled, onPress }: Command): ReactNode {
  return (
    <Stack.Toolbar.Button
      key={label}
      accessibilityLabel={label}
      icon={symbol}
      tintColor={colors.accent}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

function barMenu({ label, symbol, disabled, groups }: Menu): ReactNode {
  return (
    <Stack.Toolbar.Menu
      key={label}
      accessibilityLabel={label}
      icon={symbol}
      tintColor={colors.accent}
      disabled={disabled}
    >
      {groups.map((commands, index) => (
        <Stack.Toolbar.Menu key={index} inline>
          {commands.map(menuLine)}
        </Stack.Toolbar.Menu>
      ))}
    </Stack.Toolbar.Menu>
  );
}

function menuLine({ label, symbol, ...command }: Command): ReactNode {
  return (
    <Stack.Toolbar.MenuAction key={label} icon={symbol} {...command}>
      {label}
    </Stack.Toolbar.MenuAction>
  );
}

function Toolbar({ items }: ToolbarProps): ReactNode {
  return (
    <Stack.Toolbar placement="right">
      {items.map((item) => ('groups' in item ? barMenu(item) : barButton(item)))}
    </Stack.Toolbar>
  );
}

function RowMenu({ label, commands }: RowMenuProps): ReactNode {
  return (
    <MenuView
      actions={commands.map(({ label: title, symbol, disabled, destructive }, index) => ({
        id: String(index),
        title,
        image: symbol,
        attributes: { disabled, destructive },
      }))}
      onPressAction={({ nativeEvent }) => commands[Number(nativeEvent.event)].onPress()}
    >
      <View accessible accessibilityRole="button" accessibilityLabel={label} style={styles.more}>
        <Icon name="ellipsis-horizontal" color={colors.label} />
      </View>
    </MenuView>
  );
}

export const nativeMenus: Menus = { Toolbar, RowMenu };

const styles = StyleSheet.create({
  more: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
