// The platform's switch, in the theme's colours.

import { Switch } from 'react-native';
import { spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, on, onChange, disabled }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      accessibilityLabel={label}
      value={on}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={spacing.m}
      thumbColor={colors.white}
      trackColor={{ false: colors.outline, true: colors.accent }}
    />
  );
}
