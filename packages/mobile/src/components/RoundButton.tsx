// A round button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../theme/theme';
import { useColors } from '../theme/useColors';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface RoundButtonProps extends Action {
  icon: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({ icon, style, ...action }: RoundButtonProps) {
  const colors = useColors();
  return (
    <Tappable
      style={[styles.button, { backgroundColor: colors.card }, style]}
      {...action}
    >
      <Icon shape={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
