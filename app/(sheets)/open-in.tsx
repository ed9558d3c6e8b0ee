import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ModuleRow } from '@/src/components/catalog/ModuleRow';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { Hint } from '@/src/components/ui/Hint';
import { Sheet } from '@/src/components/ui/Sheet';
import { canOpen } from '@/src/data/entitlement';
import { HANDOVERS } from '@/src/data/handovers';
import { moduleById } from '@/src/data/modules';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useModuleHref } from '@/src/hooks/useModuleHref';

export default function OpenInSheet(): ReactNode {
  const { from, kind, value, summary } = useLocalSearchParams<Record<string, string>>();
  const entitlement = useEntitlement();
  const moduleHref = useModuleHref();
  const handovers = HANDOVERS.filter((handover) => handover.kind === kind && handover.to !== from);
  if (handovers.length === 0 || !value) return <BrokenLink />;

  return (
    <Sheet title="Open in…">
      <Hint>{summary}</Hint>
      {handovers.map(({ to, params }) => (
        <ModuleRow
          key={to}
          module={moduleById(to)}
          locked={!canOpen(moduleById(to), entitlement)}
          onPress={() => router.dismissTo(moduleHref(to, params(value)))}
        />
      ))}
    </Sheet>
  );
}
