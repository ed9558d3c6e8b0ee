import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useMenus, type Command, type Menu, type SymbolName } from '@/src/context/menus';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { useHistory } from '@/src/hooks/useHistory';
import { useLayout } from '@/src/hooks/useLayout';
import { openHelp, openSaved } from '@/src/services/navigation/routes';

const FILE_SYMBOLS = {
  MIDI: 'pianokeys',
  MusicXML: 'music.note',
  'Scala scale': 'tuningfork',
  'Scala keyboard map': 'pianokeys',
  WAV: 'waveform',
} satisfies Record<string, SymbolName>;

export type FileFormat = keyof typeof FILE_SYMBOLS;

interface Props {
  moduleId: ModuleId;
  hasText: boolean;
  fileFormats: FileFormat[];
  onShare(format: FileFormat | 'text'): void;
}

function command(label: string, symbol: SymbolName, onPress: () => void, enabled = true): Command {
  return { label, symbol, onPress, disabled: !enabled };
}

/** Its props are compared by value, so that an edit does not rebuild the native bar. */
export const TopBarItems = memo(function TopBarItems(props: Props): ReactNode {
  const { moduleId, hasText, fileFormats, onShare } = props;
  const { Toolbar } = useMenus();
  const { compact } = useLayout();
  const history = useHistory(moduleById(moduleId).inputs);

  const undo = command('Undo', 'arrow.uturn.backward', history.undo, history.canUndo);
  const redo = command('Redo', 'arrow.uturn.forward', history.redo, history.canRedo);
  const saved = command('Saved', 'folder', () => openSaved(moduleId));
  const help = command('Help', 'questionmark.circle', () => openHelp(moduleId));
  const text = command('Share as text', 'square.and.arrow.up', () => onShare('text'), hasText);
  const files = fileFormats.map((format) =>
    command(`Share as ${format}`, FILE_SYMBOLS[format], () => onShare(format)),
  );

  if (compact) {
    const groups = [[text, ...files], [redo], [help]];
    return <Toolbar items={[undo, saved, { label: 'More', symbol: 'ellipsis.circle', groups }]} />;
  }
  const share: Menu = { label: 'Share', symbol: text.symbol, groups: [[text, ...files]] };
  return <Toolbar items={[undo, redo, saved, help, files.length > 0 ? share : text]} />;
}, isEqual);
