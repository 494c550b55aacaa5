// Text in one of the theme's styles and colours.

import { Text, type TextProps } from 'react-native';
import { typography, type ColorName } from '../theme/theme';
import { useColors } from '../theme/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...text
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      style={[typography[variant], { color: colors[color] }, style]}
      {...text}
    />
  );
}
