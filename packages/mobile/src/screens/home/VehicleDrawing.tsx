// A scooter for the hero card: on its stand when parked, lamp lit when not.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { size } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const WHEEL_CENTRES = [36, 142];

interface VehicleDrawingProps {
  parked: boolean;
}

export function VehicleDrawing({ parked }: VehicleDrawingProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 180 122"
        preserveAspectRatio="xMinYMid meet"
      >
        <Ellipse cx={89} cy={117} rx={80} ry={4} fill={colors.onHeroSoft} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {WHEEL_CENTRES.map(cx => (
            <G key={cx}>
              <Circle
                cx={cx}
                cy={97}
                r={15.5}
                stroke={colors.outline}
                strokeWidth={7}
              />
              <Circle cx={cx} cy={97} r={5} fill={colors.onHeroMuted} />
            </G>
          ))}
          <Path
            d="M142 97L119 16L103 13"
            stroke={colors.onHeroMuted}
            strokeWidth={5}
          />
          <Path
            d={parked ? 'M76 96L68 115H62' : 'M76 98L60 101'}
            stroke={colors.onHeroAccent}
            strokeWidth={4}
          />
          <Path d="M26 48H70" stroke={colors.outline} strokeWidth={11} />
        </G>
        <Path
          d="M8 84C8 66 20 56 36 56H70C74 56 76 59 75 63L73 76C72 82 76 86 82 86H100C110 86 117 76 117 64C117 52 116 42 114 32C113 27 124 24 128 30C134 40 139 54 140 70C151 69 161 75 165 84C166 87 163 88 160 86C144 74 124 80 119 93C118 96 116 97 113 97H66C60 97 57 90 50 90H13C10 90 8 88 8 84Z"
          fill={colors.onHero}
        />
        <Path
          d="M22 74H58"
          stroke={colors.brand}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {!parked && (
          <Path d="M132 13L178 2V40L132 21Z" fill={colors.onHeroSoft} />
        )}
        <Circle
          cx={127}
          cy={17}
          r={6}
          fill={parked ? colors.onHeroMuted : colors.onHeroWarning}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, height: size.batteryArc },
});
