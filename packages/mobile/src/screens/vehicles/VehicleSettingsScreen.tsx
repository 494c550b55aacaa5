// One vehicle's name, its riders, and the way to part with it.

import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useConfirm } from '../../hooks/useConfirm';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import {
  useLeaveVehicleMutation,
  useUnbindVehicleMutation,
} from '../../services/api/vehicles';
import { Riders } from './Riders';

export function VehicleSettingsScreen({
  vehicle,
  navigation,
}: VehicleScreenProps<'VehicleSettings'>) {
  const { id, nickname, role } = vehicle;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unbinding = useUnbindVehicleMutation();
  const leaving = useLeaveVehicleMutation();
  const isOwner = role === 'owner';
  const [part, parting] = isOwner ? unbinding : leaving;

  async function onPart() {
    const question = t(`vehicles.part.${role}.confirm`, {
      name: nickname,
      returnObjects: true,
    });
    if (!(await confirm(question))) return;
    const { error } = await part(id);
    if (!error && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen footer={parting.error && <ErrorBanner error={parting.error} />}>
      <Section>
        <Row
          title={t('vehicles.nickname')}
          detail={nickname}
          onPress={
            isOwner
              ? () => navigation.navigate('RenameVehicle', { vehicleId: id })
              : undefined
          }
        />
        <Row title={t('vehicles.model')} detail={vehicle.model} />
        <Row title={t('vehicles.frameNumber')} detail={vehicle.vin} />
      </Section>
      {isOwner && <Riders vehicleId={id} />}
      <Section footnote={t(`vehicles.part.${role}.footnote`)}>
        <Row
          color="danger"
          title={t(`vehicles.part.${role}.label`)}
          disabled={parting.isLoading}
          onPress={() => void onPart()}
        />
      </Section>
    </Screen>
  );
}
