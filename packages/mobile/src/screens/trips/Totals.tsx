// Distance, rides and riding time, for a period of the person's choice.

import type { TripTotals } from '@kickstand/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { Segmented } from '../../components/Segmented';
import { formatDuration, formatKm } from '../../i18n/format';
import { spacing } from '../../theme/theme';

const PERIODS = ['last7Days', 'last30Days', 'allTime'] as const;

interface TotalsProps {
  totals: TripTotals;
}

export function Totals({ totals }: TotalsProps) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<keyof TripTotals>('last7Days');
  const { distanceKm, rides, durationS } = totals[period];

  return (
    <>
      <Segmented
        label={t('trips.period')}
        choices={PERIODS}
        labelOf={choice => t(`trips.periods.${choice}`)}
        chosen={period}
        onChoose={setPeriod}
      />
      <HeroCard>
        <HeroFigure
          large
          name={t('trips.distance')}
          value={formatKm(distanceKm)}
        />
        <View style={styles.figures}>
          <HeroFigure name={t('trips.rides')} value={String(rides)} />
          <HeroFigure
            name={t('trips.ridingTime')}
            value={formatDuration(durationS)}
          />
        </View>
      </HeroCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
