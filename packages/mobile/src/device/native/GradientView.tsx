// A diagonal gradient, drawn by the platform.

import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../gradientView';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function GradientView(props: GradientViewProps) {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
