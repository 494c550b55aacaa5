// Chooses which vehicle Home shows.

import Check from 'lucide-react-native/icons/check';
import Moped from 'lucide-react-native/icons/moped';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import {
  selectShownVehicle,
  selectVehicles,
  vehicleSelected,
} from '../../store/garage';
import { lockWord } from './lockWord';

export function SwitchVehicleSheet({
  navigation,
}: ScreenProps<'SwitchVehicle'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const vehicles = useAppSelector(selectVehicles);
  const shown = useAppSelector(selectShownVehicle);

  function choose(id: string) {
    dispatch(vehicleSelected(id));
    navigation.goBack();
  }

  return (
    <Sheet title={t('titles.SwitchVehicle')}>
      <Section>
        {vehicles.map(vehicle => (
          <Row
            key={vehicle.id}
            icon={Moped}
            title={vehicle.nickname}
            detail={t(`home.${lockWord(vehicle)}`)}
            selected={vehicle === shown}
            trailing={
              vehicle === shown ? <Icon shape={Check} color="accent" /> : null
            }
            onPress={() => choose(vehicle.id)}
          />
        ))}
        <Row
          icon={Plus}
          color="accent"
          title={t('home.bind')}
          onPress={() => navigation.replace('Bind')}
        />
      </Section>
    </Sheet>
  );
}
