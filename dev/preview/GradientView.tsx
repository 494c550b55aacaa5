// The gradient view, drawn by the browser.

import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../packages/mobile/src/device/gradientView';

export function GradientView({ colors, style, children }: GradientViewProps) {
  // react-native-web passes on a CSS property that React Native does not know.
  const fill = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, fill]}>{children}</View>;
}
