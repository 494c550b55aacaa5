// One trip: where it began and ended, when, how far and how fast.

import { positionOf } from '@kickstand/shared';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MapPage } from '../../components/map/MapPage';
import { markerAt } from '../../components/map/markerAt';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import {
  formatDayAndTime,
  formatDuration,
  formatKm,
  joinFacts,
} from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const { trip } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const start = positionOf({ lat: trip.startLat, lng: trip.startLng });
  const end = positionOf({ lat: trip.endLat, lng: trip.endLng });
  const markers = [
    ...markerAt(start, {
      id: 'start',
      label: t('trips.start'),
      icon: Play,
      color: 'accent',
      small: true,
    }),
    ...markerAt(end, {
      id: 'end',
      label: t('trips.end'),
      icon: Flag,
      color: 'text',
      small: true,
    }),
  ];

  return (
    <MapPage map={{ markers, frame: markers.map(({ position }) => position) }}>
      <View>
        <AppText role="heading" variant="display">
          {formatKm(trip.distanceKm)}
        </AppText>
        <AppText variant="note" color="muted">
          {joinFacts([
            formatDuration(differenceInSeconds(trip.endAt, trip.startAt)),
            trip.vehicleName,
          ])}
        </AppText>
      </View>
      <Section
        footnote={markers.length === 0 ? t('trips.noPositions') : undefined}
      >
        <Row
          icon={Play}
          title={t('trips.start')}
          value={formatDayAndTime(trip.startAt, now)}
        />
        <Row
          icon={Flag}
          title={t('trips.end')}
          value={formatDayAndTime(trip.endAt, now)}
        />
        <Row
          icon={Gauge}
          title={t('trips.averageSpeed')}
          value={t('trips.speed', { value: trip.avgSpeedKmh.toFixed(1) })}
        />
      </Section>
    </MapPage>
  );
}
