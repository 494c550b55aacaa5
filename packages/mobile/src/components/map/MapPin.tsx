// A round marker with an icon in it.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, size, spacing, type ColorName } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';

interface MapPinProps {
  icon: LucideIcon;
  color: ColorName;
  small?: boolean;
}

export function MapPin({ icon, color, small = false }: MapPinProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.pin,
        small && styles.small,
        { backgroundColor: colors[color], borderColor: colors.card },
      ]}
    >
      <Icon shape={icon} color="card" size={small ? 'iconSmall' : 'icon'} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    padding: spacing.s,
    borderWidth: size.outline,
    borderRadius: radius.round,
  },
  small: { padding: spacing.xs },
});
