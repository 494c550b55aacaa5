// One tap puts a small exit fence around the vehicle; the next tap moves it.

import type { Geofence, Vehicle } from '@kickstand/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useGuardSpotMutation } from '../../services/api/geofences';

interface GuardSpotProps {
  vehicle: Vehicle;
  guard?: Geofence;
}

export function GuardSpot({ vehicle, guard }: GuardSpotProps) {
  const { t } = useTranslation();
  const [guardSpot, guarding] = useGuardSpotMutation();
  const located = vehicle.positionAt !== null;
  const effect = guard
    ? t('geofences.guard.move', { name: guard.name })
    : t('geofences.guard.place');

  return (
    <>
      <Section>
        <Row
          icon={ShieldPlus}
          color="accent"
          title={t('geofences.guard.title')}
          detail={located ? effect : t('geofences.guard.noPosition')}
          disabled={!located || guarding.isLoading}
          onPress={() => void guardSpot(vehicle.id)}
        />
      </Section>
      {guarding.isSuccess && guard?.enabled && guard.insideNow && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('geofences.guard.done')}
        />
      )}
      <ErrorBanner error={guarding.error} />
    </>
  );
}
