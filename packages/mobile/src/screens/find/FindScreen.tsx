// The vehicle and the phone on a map, with the walk between them.

import { haversineM, positionOf } from '@kickstand/shared';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { MapPage } from '../../components/map/MapPage';
import { markerAt } from '../../components/map/markerAt';
import { vehicleMarker } from '../../components/map/vehicleMarker';
import type { MapLine } from '../../device/mapView';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatDistance } from '../../i18n/format';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import type { RouteEnds } from '../../services/api/campus';
import { useColors } from '../../theme/useColors';
import { AlertBanner } from '../alerts/AlertBanner';
import { SignalMeter } from '../proximity/SignalMeter';
import { Directions } from './Directions';
import { FindActions } from './FindActions';
import { usePhonePosition } from './usePhonePosition';
import { useWalk, type WalkState } from './useWalk';

export function FindScreen({ vehicle, route }: VehicleScreenProps<'Find'>) {
  const { alert } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const phone = usePhonePosition();
  const from = typeof phone === 'string' ? null : phone;
  const to = positionOf(vehicle);
  const ends = from && to && { from, to };
  const walk = useWalk(ends);

  const lines = ends && walk ? [walkLine(ends, walk, colors.accent)] : [];
  const markers = [
    ...markerAt(positionOf(alert ?? {}), {
      id: 'alert',
      label: t('find.alertSpot'),
      icon: TriangleAlert,
      color: 'danger',
      small: true,
    }),
    ...markerAt(from, {
      id: 'phone',
      label: t('find.you'),
      icon: PersonStanding,
      color: 'accent',
      small: true,
    }),
    ...vehicleMarker(vehicle),
  ];
  const frame = [
    ...markers.map(({ position }) => position),
    ...lines.flatMap(({ points }) => points),
  ];

  return (
    <MapPage
      map={{ frame, markers, lines }}
      footer={<FindActions vehicle={vehicle} />}
    >
      <View>
        {ends && (
          <AppText variant="label" color="muted" numberOfLines={1}>
            {vehicle.nickname}
          </AppText>
        )}
        <AppText role="heading" variant={ends ? 'display' : 'title'}>
          {ends
            ? t('find.away', {
                distance: formatDistance(haversineM(ends.from, ends.to)),
              })
            : vehicle.nickname}
        </AppText>
        {vehicle.positionAt && (
          <AppText variant="note" color="muted">
            {t('find.seen', { age: formatAge(vehicle.positionAt, now) })}
          </AppText>
        )}
      </View>
      {alert && <AlertBanner alert={alert} />}
      <Directions phone={phone} vehicleLocated={to !== null} walk={walk} />
      <SignalMeter vehicle={vehicle} />
      <ConnectionBanner />
    </MapPage>
  );
}

function walkLine(
  { from, to }: RouteEnds,
  walk: WalkState,
  color: string
): MapLine {
  return typeof walk === 'string'
    ? { id: 'straight', points: [from, to], color, dashed: true }
    : { id: 'route', points: walk.points, color };
}
