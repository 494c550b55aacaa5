// Rising bars, more of them lit the stronger the signal.

import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const BARS = 20;
const FAINTEST_DBM = -95;
const STRONGEST_DBM = -52;

interface SignalBarsProps {
  /** In dBm. */
  level: number;
}

export function SignalBars({ level }: SignalBarsProps) {
  const colors = useColors();
  const strength = (level - FAINTEST_DBM) / (STRONGEST_DBM - FAINTEST_DBM);

  return (
    <View style={styles.bars}>
      {Array.from({ length: BARS }, (_, index) => {
        const share = index / (BARS - 1);
        const lit = index === 0 || share <= strength;
        const look = {
          height: spacing.s + share * spacing.l,
          backgroundColor: lit ? colors.accent : colors.hairline,
        };
        return <View key={index} style={[styles.bar, look]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: spacing.s, borderRadius: radius.round },
});
