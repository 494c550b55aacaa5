// Everything on Home that scrolls.

import type { Vehicle } from '@kickstand/shared';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useControl } from '../../hooks/useControl';
import { ProximityRow } from '../proximity/ProximityRow';
import { StatusCard } from './StatusCard';
import { Tiles } from './Tiles';
import { VehicleHeading } from './VehicleHeading';

interface VehicleOverviewProps {
  vehicle: Vehicle;
}

export function VehicleOverview({ vehicle }: VehicleOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocker } = useControl(vehicle);

  return (
    <>
      <VehicleHeading vehicle={vehicle} />
      <ConnectionBanner />
      {blocker === 'vehicleOffline' && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('control.blockers.vehicleOffline')}
        />
      )}
      {vehicle.lostMode && (
        <Banner
          tone="danger"
          icon={Siren}
          title={t('home.lost.title')}
          text={t('home.lost.text')}
        />
      )}
      <StatusCard vehicle={vehicle} />
      <Tiles vehicle={vehicle} />
      <Section>
        <ProximityRow vehicle={vehicle} />
        <Row
          icon={SlidersHorizontal}
          title={t('titles.Controls')}
          detail={t('home.controlsDetail')}
          onPress={() =>
            navigation.navigate('Controls', { vehicleId: vehicle.id })
          }
        />
      </Section>
    </>
  );
}
