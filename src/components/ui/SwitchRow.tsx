import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  return (
    <Row
      label={detail ? `${label}. ${detail}` : label}
      accessory={<Toggle label={label} value={value} onChange={onChange} />}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
    </Row>
  );
}

export function Toggle({ label, value, onChange }: Omit<Props, 'detail'>): ReactNode {
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.track, true: colors.accent }}
      thumbColor={colors.text}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  toggle: { alignSelf: 'center', marginHorizontal: spacing.lg },
});
