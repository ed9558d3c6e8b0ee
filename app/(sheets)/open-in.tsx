import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ModuleRow } from '@/src/components/catalog/ModuleRow';
import { Hint } from '@/src/components/ui/Hint';
import { Sheet } from '@/src/components/ui/Sheet';
import { useServices } from '@/src/context/services';
import { canOpen } from '@/src/data/entitlement';
import { HANDOVERS, type HandoverKind } from '@/src/data/handovers';
import { keepSpelling } from '@/src/data/keepSpelling';
import { readLink, type LinkParams } from '@/src/data/link';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { showError } from '@/src/services/toasts';

export default function OpenInSheet(): ReactNode {
  const { from, kind, value, names, summary, track, strings, meter } =
    useLocalSearchParams<Record<string, string>>();
  const entitlement = useEntitlement();
  const { store } = useServices();
  const openModule = useOpenModule();
  const offered: Record<string, string> = { track, strings, [kind]: value };
  const handovers = HANDOVERS.filter(
    ({ kind: taken, to, viewTitle }) => offered[taken] && (to !== from || viewTitle !== undefined),
  );
  const origin = { meter, inputs: store.get(moduleById(from as ModuleId).inputs) };

  function valueFor(to: ModuleId, taken: HandoverKind): string {
    // `names` spells frequencies, and a ratio is not one.
    if (!names || taken === 'ratio') return offered[taken];
    // A module may keep an A4 of its own.
    const receiver = { ...store.get(appSettings), ...store.get(moduleById(to).inputs) };
    return keepSpelling(offered[taken], names, receiver);
  }

  function handOver(to: ModuleId, params: LinkParams): void {
    const { title, inputs } = moduleById(to);
    const change = readLink(inputs, params, store.get(appSettings), store.get(inputs));
    if (change.ok) openModule(to, params);
    else showError(`${title} can’t take that. ${change.message}`);
  }

  return (
    <Sheet title="Open in…">
      <Hint>{summary}</Hint>
      {handovers.map(({ kind: taken, to, viewTitle, blurb, params }) => (
        <ModuleRow
          key={`${to} ${blurb}`}
          module={{ ...moduleById(to), title: viewTitle ?? moduleById(to).title, blurb }}
          locked={!canOpen(moduleById(to), entitlement)}
          onPress={() => handOver(to, params(valueFor(to, taken), origin))}
        />
      ))}
    </Sheet>
  );
}
