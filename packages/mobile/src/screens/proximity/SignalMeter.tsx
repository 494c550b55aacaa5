// A warmer-or-colder meter for the last metres, where GPS cannot pick one
// vehicle out of a rack. It shows only within Bluetooth range.

import type { Vehicle } from '@kickstand/shared';
import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { SignalBars } from './SignalBars';
import { useWarmth } from './useWarmth';

const TRENDS = {
  warmer: { icon: Flame, ink: 'onAccent', ground: 'accent' },
  colder: { icon: Snowflake, ink: 'text', ground: 'fill' },
} as const;

interface SignalMeterProps {
  vehicle: Vehicle;
}

export function SignalMeter({ vehicle }: SignalMeterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const warmth = useWarmth(vehicle.id);
  const closeness = warmth && t(`proximity.meter.${closenessAt(warmth.level)}`);
  const trend = warmth?.trend && {
    ...TRENDS[warmth.trend],
    word: t(`proximity.meter.${warmth.trend}`),
  };
  const spoken = [trend?.word, closeness].filter(Boolean).join(', ');
  useAnnouncement(spoken);
  if (!warmth) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('proximity.meter.title')}, ${spoken}`}
      style={[styles.meter, { backgroundColor: colors.card }]}
    >
      <View style={styles.heading}>
        <View style={styles.words}>
          <AppText variant="note" color="muted">
            {t('proximity.meter.title')}
          </AppText>
          <AppText variant="strong">{closeness}</AppText>
        </View>
        {trend && (
          <View
            style={[styles.trend, { backgroundColor: colors[trend.ground] }]}
          >
            <Icon shape={trend.icon} color={trend.ink} size="iconSmall" />
            <AppText variant="label" color={trend.ink}>
              {trend.word}
            </AppText>
          </View>
        )}
      </View>
      <SignalBars level={warmth.level} />
    </View>
  );
}

function closenessAt(dbm: number) {
  if (dbm >= -58) return 'beside';
  if (dbm >= -70) return 'close';
  return dbm >= -82 ? 'near' : 'far';
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, padding: spacing.m, borderRadius: radius.m },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  words: { flex: 1 },
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
