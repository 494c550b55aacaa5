// The hero card: is it locked, and how far can it go?

import type { Vehicle } from '@kickstand/shared';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { Icon } from '../../components/Icon';
import { formatKm } from '../../i18n/format';
import { radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { BatteryArc } from './BatteryArc';
import { lockWord } from './lockWord';
import { VehicleDrawing } from './VehicleDrawing';

const LOCK_ICONS = {
  locked: { shape: Lock, color: 'onHeroSuccess' },
  unlocked: { shape: LockOpen, color: 'onHeroWarning' },
  lockUnknown: { shape: CircleDashed, color: 'onHeroMuted' },
} as const;

interface StatusCardProps {
  vehicle: Vehicle;
}

export function StatusCard({ vehicle }: StatusCardProps) {
  const { odometerKm, rangeKm } = vehicle;
  const { t } = useTranslation();
  const colors = useColors();
  const lock = lockWord(vehicle);

  return (
    <HeroCard>
      <View style={[styles.apart, styles.wraps]}>
        <View style={styles.together}>
          <Icon {...LOCK_ICONS[lock]} />
          <AppText variant="title" color="onHero">
            {t(`home.${lock}`)}
          </AppText>
        </View>
        {vehicle.armed && (
          <View style={[styles.badge, { backgroundColor: colors.onHeroSoft }]}>
            <Icon shape={ShieldCheck} color="onHeroSuccess" size="iconSmall" />
            <AppText variant="label" color="onHeroSuccess">
              {t('home.armed')}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.apart}>
        <VehicleDrawing parked={lock !== 'unlocked'} />
        <BatteryArc percent={vehicle.batteryPct} />
      </View>
      <View style={[styles.apart, styles.wraps]}>
        <HeroFigure
          name={t('home.odometer')}
          value={
            odometerKm === null ? t('units.unknown') : formatKm(odometerKm)
          }
        />
        <HeroFigure
          name={t('home.range')}
          value={rangeKm === null ? t('units.unknown') : formatKm(rangeKm, 0)}
          style={styles.range}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  apart: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
  },
  wraps: { flexWrap: 'wrap' },
  together: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  range: { minWidth: size.batteryArc, alignItems: 'center' },
});
