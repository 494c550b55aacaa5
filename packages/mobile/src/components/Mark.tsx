// Kickstand's mark: a K that rests on its stand.

import Svg, { Path, Rect } from 'react-native-svg';
import { size } from '../theme/theme';
import { useColors } from '../theme/useColors';

export function Mark() {
  const colors = useColors();
  return (
    <Svg width={size.emblem} height={size.emblem} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.brand} />
      <Path
        d="M21 15V49 M43 15L21 36 M30 28L41 49H49"
        fill="none"
        stroke={colors.white}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
