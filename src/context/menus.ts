import type { Stack } from 'expo-router';
import { createContext, use, type ComponentProps, type ComponentType } from 'react';

/** The name of an SF Symbol. */
export type SymbolName = Extract<ComponentProps<typeof Stack.Toolbar.Button>['icon'], string>;

/** A button in the top bar, or a line of a menu. */
export interface Command {
  label: string;
  symbol: SymbolName;
  onPress(): void;
  disabled?: boolean;
  destructive?: boolean;
}

export interface Menu extends Pick<Command, 'label' | 'symbol' | 'disabled'> {
  /** A rule is drawn between one group and the next. */
  groups: Command[][];
}

export interface ToolbarProps {
  items: (Command | Menu)[];
}

export interface RowMenuProps {
  label: string;
  commands: Command[];
}

/** The controls that iOS draws itself. Each entry point hands them in, as it does the services. */
export interface Menus {
  /** The right end of the screen's top bar. */
  Toolbar: ComponentType<ToolbarProps>;
  /** The ⋯ at the end of a row. */
  RowMenu: ComponentType<RowMenuProps>;
}

export const MenusContext = createContext<Menus | null>(null);

export function useMenus(): Menus {
  const menus = use(MenusContext);
  if (!menus) throw new Error('The app was started without its menus.');
  return menus;
}
