// Sets a fence's radius. The steps widen with the circle, so a thumb is as
// precise at 100 m as at 5 km.

import { MAX_RADIUS_M, MIN_RADIUS_M } from '@kickstand/shared';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatDistance } from '../../i18n/format';
import { size } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const STEPS = [
  { upToM: 200, stepM: 10 },
  { upToM: 500, stepM: 25 },
  { upToM: 1000, stepM: 50 },
  { upToM: 2000, stepM: 100 },
  { upToM: MAX_RADIUS_M, stepM: 200 },
];

const STOPS_M = [MIN_RADIUS_M];
for (const { upToM, stepM } of STEPS) {
  for (let m = STOPS_M[STOPS_M.length - 1] + stepM; m <= upToM; m += stepM)
    STOPS_M.push(m);
}

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // The slider keeps its own place; feeding it back makes the thumb jitter.
  const [firstStop] = useState(STOPS_M.findIndex(stop => stop >= radiusM));

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label">{t('geofences.editor.radius')}</AppText>
        <AppText variant="strong">{formatDistance(radiusM)}</AppText>
      </View>
      <Slider
        accessibilityLabel={t('geofences.editor.radius')}
        accessibilityValue={{ text: formatDistance(radiusM) }}
        value={firstStop}
        minimumValue={0}
        maximumValue={STOPS_M.length - 1}
        step={1}
        onValueChange={stop => onChange(STOPS_M[Math.round(stop)])}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  slider: { height: size.target },
});
