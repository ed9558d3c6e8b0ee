import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRIAL_DAYS, trialDaysLeft, type Entitlement } from '@/src/data/entitlement';
import { spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FREE_MODULES_STAY, PAID_MODULE_COUNT, REFUNDED, trialEndDate } from './wording';

interface Fact {
  icon: IconName;
  title: string;
  detail: string;
}

const LOCKS_AGAIN: Fact = {
  icon: 'lock-closed-outline',
  title: `Afterward these ${PAID_MODULE_COUNT} lock again`,
  detail: FREE_MODULES_STAY,
};

const REFUND: Fact = {
  icon: 'return-down-back-outline',
  title: 'The App Store took the unlock back',
  detail: REFUNDED,
};

function trialFacts(entitlement: Entitlement): Fact[] {
  const daysLeft = trialDaysLeft(entitlement);
  if (entitlement.trialStartedAt === null) {
    const detail = `The trial simply ends after ${TRIAL_DAYS} days.`;
    return [{ icon: 'calendar-outline', title: 'No automatic charge', detail }, LOCKS_AGAIN];
  }
  if (daysLeft > 0) {
    const title = `${formatCount(daysLeft, 'day')} left, and no automatic charge`;
    const detail = `The trial simply ends on ${trialEndDate(entitlement)}.`;
    return [{ icon: 'calendar-outline', title, detail }, LOCKS_AGAIN];
  }
  return [
    { icon: 'lock-closed-outline', title: 'Your free trial has ended', detail: FREE_MODULES_STAY },
    {
      icon: 'folder-outline',
      title: 'Your work is kept',
      detail: 'Each module opens again as you left it.',
    },
  ];
}

interface Props {
  entitlement: Entitlement;
}

/** What the trial means, said before it starts and after. */
export function Offer({ entitlement }: Props): ReactNode {
  const facts = [...(entitlement.wasRefunded ? [REFUND] : []), ...trialFacts(entitlement)];
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, title, detail }) => (
        <View key={title} accessible accessibilityLabel={`${title}. ${detail}`} style={styles.fact}>
          <Icon name={icon} size={18} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  fact: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
