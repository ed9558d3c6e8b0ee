import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  /** For a row that acts. One without leads somewhere, and has a chevron. */
  actionColor?: string;
  value?: string;
  onPress?(): void;
  disabled?: boolean;
  /** A control, for a row that is not itself pressed. It drops under the words if it must. */
  children?: ReactNode;
}

export function SettingRow(props: Props): ReactNode {
  const { icon, label, detail, actionColor, value, onPress, disabled, children } = props;
  const heading = (
    <View style={styles.heading}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={actionColor} />
      </View>
      <View style={styles.words}>
        <Text variant="listItem" color={actionColor}>
          {label}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityValue={{ text: value }}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {heading}
      {!actionColor && (
        <View style={styles.value}>
          {value !== undefined && <Text variant="value">{value}</Text>}
          <Icon name="chevron-forward" size={16} color={colors.label} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 164,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.border,
  },
  words: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});
