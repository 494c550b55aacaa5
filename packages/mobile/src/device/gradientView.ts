// A view filled from its top left corner to its bottom right.

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientViewProps {
  colors: [from: string, to: string];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
