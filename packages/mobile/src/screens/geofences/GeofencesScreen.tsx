// A vehicle's geofences, on a small map and as a list.

import { MAX_GEOFENCES } from '@kickstand/shared';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import {
  useChangeGeofenceMutation,
  useGetGeofencesQuery,
} from '../../services/api/geofences';
import { FenceRow } from './FenceRow';
import { FencesMap } from './FencesMap';
import { GuardSpot } from './GuardSpot';

export function GeofencesScreen({
  vehicle,
  navigation,
}: VehicleScreenProps<'Geofences'>) {
  const { t } = useTranslation();
  const query = useGetGeofencesQuery(vehicle.id);
  const [changeGeofence, changing] = useChangeGeofenceMutation();
  useRefetchOnChange(query.refetch, vehicle.positionAt);

  const fences = query.data;
  if (!fences) return <NotLoaded query={query} />;

  const full = fences.length >= MAX_GEOFENCES;
  const footer = (
    <>
      <ErrorBanner error={changing.error} />
      {full && <Banner tone="accent" title={t('geofences.full')} />}
      <Button
        label={t('geofences.add')}
        icon={Plus}
        disabled={full}
        onPress={() =>
          navigation.navigate('GeofenceEditor', { vehicleId: vehicle.id })
        }
      />
    </>
  );

  return (
    <Screen onRefresh={query.refetch} footer={footer}>
      <ConnectionBanner />
      {fences.length > 0 && <FencesMap vehicle={vehicle} fences={fences} />}
      <GuardSpot
        vehicle={vehicle}
        guard={fences.find(fence => fence.guardsSpot)}
      />
      {fences.length > 0 ? (
        <Section
          title={t('geofences.count', {
            used: fences.length,
            max: MAX_GEOFENCES,
          })}
        >
          {fences.map(fence => (
            <FenceRow
              key={fence.id}
              fence={fence}
              vehicleLocated={vehicle.positionAt !== null}
              onOpen={() =>
                navigation.navigate('GeofenceEditor', {
                  vehicleId: vehicle.id,
                  fence,
                })
              }
              onSwitch={enabled =>
                void changeGeofence({ fence, changes: { enabled } })
              }
            />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon={Radar}
          title={t('geofences.empty.title')}
          text={t('geofences.empty.text')}
        />
      )}
    </Screen>
  );
}
