// The colours for the system's light or dark mode.

import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
