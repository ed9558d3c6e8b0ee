import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/services';
import { writeLink } from '@/src/data/link';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import { commitDrafts } from '@/src/hooks/openDrafts';
import { useStableHandler } from '@/src/hooks/useStableHandler';
import { withSavedName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { showError } from '@/src/services/toasts';
import { sizes, spacing } from '@/src/theme';
import { TopBarItems, type FileFormat } from './TopBarItems';

/**
 * `make` gives null once it has told the user why there is no file. A file that takes a while to
 * write has a sheet of its own instead.
 */
export type FileShare = { format: FileFormat } & (
  { make(): SharedFile | null } | { openSheet(): void }
);

export interface Shares {
  /** The inputs, result and working as a message. Null while there is nothing to share. */
  shareText: (() => string) | null;
  /** The files that the result can be shared as. Each is made only when it is asked for. */
  shareFiles?: FileShare[];
}

interface Props extends Shares {
  moduleId: ModuleId;
}

/** A module's top bar, and the sharing that starts from it. */
export function TopBar({ moduleId, shareText, shareFiles = [] }: Props): ReactNode {
  const { sharing, store } = useServices();
  const { inputs } = moduleById(moduleId);
  // The bar's items are not views, so on an iPad the share sheet points at one just under them.
  const anchor = useRef<View>(null);

  async function sendText(): Promise<void> {
    commitDrafts();
    const link = writeLink(inputs, store.get(inputs), store.get(appSettings));
    if (shareText) await sharing.shareText(`${shareText()}\n\n${link}`, anchor.current);
  }

  async function sendFile(format: FileFormat): Promise<void> {
    commitDrafts();
    const share = shareFiles.find((each) => each.format === format);
    if (share && 'openSheet' in share) return share.openSheet();
    const file = share?.make();
    if (!file) return;
    await sharing.shareFile(withSavedName(store, moduleId, file.name), file.bytes, anchor.current);
  }

  const onShare = useStableHandler((format: FileFormat | 'text') => {
    (format === 'text' ? sendText() : sendFile(format)).catch(() =>
      showError('Couldn’t share that. Try again.'),
    );
  });

  return (
    <>
      <TopBarItems
        moduleId={moduleId}
        hasText={shareText !== null}
        fileFormats={shareFiles.map(({ format }) => format)}
        onShare={onShare}
      />
      <View ref={anchor} collapsable={false} style={styles.anchor} />
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    right: spacing.lg + sizes.touchTarget / 2,
    width: 1,
    height: 1,
  },
});
