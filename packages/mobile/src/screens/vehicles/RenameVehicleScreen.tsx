// Changes a vehicle's nickname.

import { NICKNAME_MAX_LENGTH } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { OneFieldForm } from '../../components/OneFieldForm';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { useUpdateVehicleMutation } from '../../services/api/vehicles';

export function RenameVehicleScreen({
  vehicle,
}: VehicleScreenProps<'RenameVehicle'>) {
  const { t } = useTranslation();
  const [updateVehicle] = useUpdateVehicleMutation();

  return (
    <OneFieldForm
      field={{ label: t('vehicles.nickname') }}
      initial={vehicle.nickname}
      maxCharacters={NICKNAME_MAX_LENGTH}
      saveLabel={t('common.save')}
      onSave={nickname => updateVehicle({ id: vehicle.id, nickname }).unwrap()}
    />
  );
}
