import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Inset } from '@/src/components/ui/Inset';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { meaningsFor } from '@/src/data/glossary';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { colors } from '@/src/theme';

export default function HelpSheet(): ReactNode {
  const module = moduleById(useLocalSearchParams<{ moduleId: ModuleId }>().moduleId);
  const openModule = useOpenModule();
  const { answers, formula, tips, example } = module.guide;

  return (
    <Sheet title={module.title}>
      <Inset>
        {meaningsFor(module.guide).map((meaning) => (
          <Text key={meaning} color={colors.textSecondary}>
            {meaning}
          </Text>
        ))}
        <Text>{answers}</Text>
        <Text variant="number" color={colors.teal}>
          {formula}
        </Text>
      </Inset>
      <Inset>
        <Text variant="section" accessibilityRole="header">
          Example
        </Text>
        <Text>{example.text}</Text>
        <Button
          label="Load this example"
          look="primary"
          onPress={() => openModule(module.id, example.params)}
        />
      </Inset>
      <Inset>
        <Text variant="section" accessibilityRole="header">
          Good to know
        </Text>
        {tips.map((tip) => (
          <Text key={tip} color={colors.textSecondary}>
            {tip}
          </Text>
        ))}
      </Inset>
    </Sheet>
  );
}
