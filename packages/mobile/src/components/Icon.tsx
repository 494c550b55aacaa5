// A Lucide icon in the theme's colours. Screen readers pass over it.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { size as sizes, type ColorName } from '../theme/theme';
import { useColors } from '../theme/useColors';

interface IconProps {
  shape: LucideIcon;
  color?: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

export function Icon({
  shape: Shape,
  color = 'text',
  size = 'icon',
}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={sizes[size]} />
    </View>
  );
}
