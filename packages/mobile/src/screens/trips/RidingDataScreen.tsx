// The person's totals, above their trips.

import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { DayList } from '../../components/DayList';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { formatKm, formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetTripsInfiniteQuery,
  useGetTripTotalsQuery,
} from '../../services/api/trips';
import { Totals } from './Totals';

export function RidingDataScreen({ navigation }: ScreenProps<'RidingData'>) {
  const { t } = useTranslation();
  const trips = useGetTripsInfiniteQuery();
  const totals = useGetTripTotalsQuery();

  return (
    <DayList
      query={trips}
      onRefresh={() => Promise.all([trips.refetch(), totals.refetch()])}
      header={totals.data && <Totals totals={totals.data} />}
      empty={
        <EmptyState
          icon={Route}
          title={t('trips.empty.title')}
          text={t('trips.empty.text')}
        />
      }
      timeOf={trip => trip.startAt}
      renderRow={trip => (
        <Row
          key={trip.id}
          title={t('trips.span', {
            from: formatTime(trip.startAt),
            to: formatTime(trip.endAt),
          })}
          detail={trip.vehicleName}
          value={formatKm(trip.distanceKm)}
          onPress={() => navigation.navigate('Trip', { trip })}
        />
      )}
    />
  );
}
