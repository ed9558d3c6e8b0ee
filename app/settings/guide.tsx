import type { ReactNode } from 'react';
import { ModuleRow } from '@/src/components/catalog/ModuleRow';
import { SettingsGroup } from '@/src/components/settings/SettingsGroup';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { MODULE_GROUPS, MODULES } from '@/src/data/modules';
import { openHelp } from '@/src/services/navigation/routes';

export default function GuideScreen(): ReactNode {
  return (
    <SettingsPage title="User guide">
      {MODULE_GROUPS.map((group) => (
        <SettingsGroup key={group} title={group}>
          {MODULES.filter((module) => module.group === group).map((module) => (
            <ModuleRow key={module.id} module={module} onPress={() => openHelp(module.id)} />
          ))}
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}
