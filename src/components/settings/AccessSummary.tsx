import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRIAL_DAYS, trialDaysLeft, type Entitlement } from '@/src/data/entitlement';
import { MODULES } from '@/src/data/modules';
import { colors, spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { FREE_MODULES_STAY, PAID_MODULE_COUNT, REFUNDED, trialEndDate } from '../paywall/wording';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

const FREE_SHARE = `${MODULES.length - PAID_MODULE_COUNT} of ${MODULES.length} modules`;

interface Summary {
  headline: string;
  badge: string;
  color: string;
  detail: string;
}

function summarize(entitlement: Entitlement): Summary {
  switch (entitlement.status) {
    case 'free':
      return {
        headline: FREE_SHARE,
        badge: 'Free',
        color: colors.textSecondary,
        detail: `${FREE_MODULES_STAY} Try the rest for ${TRIAL_DAYS} days, with no automatic charge.`,
      };
    case 'trial':
      return {
        headline: `${formatCount(trialDaysLeft(entitlement), 'day')} left`,
        badge: 'Free trial',
        color: colors.accent,
        detail: `Every module is open until ${trialEndDate(entitlement)}. Then ${PAID_MODULE_COUNT} of them lock again. There is no automatic charge.`,
      };
    case 'expired_trial':
      return {
        headline: FREE_SHARE,
        badge: 'Trial ended',
        color: colors.warning,
        detail: `${FREE_MODULES_STAY} Your work in the others is kept.`,
      };
    case 'unlocked':
      return {
        headline: `All ${MODULES.length} modules`,
        badge: 'Unlocked',
        color: colors.green,
        detail: 'Yours for good, on every device with your Apple Account. Thank you.',
      };
  }
}

interface Props {
  entitlement: Entitlement;
}

export function AccessSummary({ entitlement }: Props): ReactNode {
  const { headline, badge, color, detail } = summarize(entitlement);
  const daysLeft = trialDaysLeft(entitlement);
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Text variant="largeTitle">{headline}</Text>
        <Badge label={badge} color={color} />
      </View>
      {entitlement.status === 'trial' && (
        <View style={styles.days}>
          {Array.from({ length: TRIAL_DAYS }, (_, day) => (
            <View key={day} style={[styles.day, day < daysLeft && styles.dayLeft]} />
          ))}
        </View>
      )}
      <Text variant="caption">{entitlement.wasRefunded ? `${REFUNDED} ${detail}` : detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  days: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.track },
  dayLeft: { backgroundColor: colors.accent },
});
