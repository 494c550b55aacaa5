// The battery's charge as an arc, red when it is low.

import { LOW_BATTERY_PCT } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../../components/AppText';
import { size } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const SWEEP_DEGREES = 270;
/** The arc does not grow with the text inside it. */
const MAX_TEXT_SCALE = 1.2;

interface BatteryArcProps {
  percent: number | null;
}

export function BatteryArc({ percent }: BatteryArcProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const fill = percent ?? 0;

  return (
    <View accessible>
      <CircularProgress
        size={size.batteryArc}
        width={size.batteryArcStroke}
        fill={fill}
        arcSweepAngle={SWEEP_DEGREES}
        rotation={360 - SWEEP_DEGREES / 2}
        lineCap="round"
        tintColor={
          fill < LOW_BATTERY_PCT ? colors.onHeroDanger : colors.onHeroSuccess
        }
        backgroundColor={colors.onHeroSoft}
      />
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <AppText
          variant="headline"
          color="onHero"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {percent === null
            ? t('units.unknown')
            : t('units.percent', { value: percent })}
        </AppText>
        <AppText
          variant="note"
          color="onHeroMuted"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t('home.battery')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
