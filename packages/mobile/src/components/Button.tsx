// A button with words on it. While busy it shows a spinner and takes no taps.

import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, size, spacing, type ColorName } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

const LOOKS: Record<Kind, { ink: ColorName; ground?: ColorName }> = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  plain: { ink: 'accent' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: Kind;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const look = LOOKS[kind];
  const greyed = disabled && !busy;
  const ink = greyed ? 'muted' : look.ink;
  const ground = look.ground && colors[greyed ? 'fill' : look.ground];

  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!busy && icon && <Icon shape={icon} color={ink} />}
      <AppText variant="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.l,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
