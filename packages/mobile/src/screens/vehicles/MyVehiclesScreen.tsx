// The vehicles that the person owns or shares.

import Moped from 'lucide-react-native/icons/moped';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useStore';
import { joinFacts } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { selectVehicles } from '../../store/garage';
import { NoVehicles } from './NoVehicles';

export function MyVehiclesScreen({ navigation }: ScreenProps<'MyVehicles'>) {
  const { t } = useTranslation();
  const vehicles = useAppSelector(selectVehicles);
  if (vehicles.length === 0) return <NoVehicles />;

  return (
    <Screen
      footer={
        <Button
          kind="secondary"
          icon={Plus}
          label={t('vehicles.bindAnother')}
          onPress={() => navigation.navigate('Bind')}
        />
      }
    >
      <ConnectionBanner />
      <Section>
        {vehicles.map(({ id, nickname, role, model }) => (
          <Row
            key={id}
            icon={Moped}
            title={nickname}
            detail={joinFacts([t(`vehicles.roles.${role}`), model])}
            onPress={() =>
              navigation.navigate('VehicleSettings', { vehicleId: id })
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
