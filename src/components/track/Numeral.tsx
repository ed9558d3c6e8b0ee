import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** The mono font's line, and the height of its digits with a little air, in ems. */
const LINE_EMS = 1.32;
const DIGIT_EMS = 0.84;

interface Props {
  children: number;
  fontSize: number;
  color: string;
}

/** A large number that takes only the height of its digits, so that two can stack as a meter. */
export function Numeral({ children, fontSize, color }: Props): ReactNode {
  // A line height this small would make iOS cut the digits off, so the line overhangs its box.
  const marginVertical = (fontSize * (DIGIT_EMS - LINE_EMS)) / 2;
  return (
    <View style={styles.box}>
      <Text
        variant="figure"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, marginVertical }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', pointerEvents: 'none' },
});
