// Shares a vehicle with a phone number or an e-mail address.

import { useTranslation } from 'react-i18next';
import { OneFieldForm } from '../../components/OneFieldForm';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { useAddRiderMutation } from '../../services/api/members';

export function ShareVehicleScreen({
  vehicle,
}: VehicleScreenProps<'ShareVehicle'>) {
  const { t } = useTranslation();
  const [addRider] = useAddRiderMutation();

  return (
    <OneFieldForm
      field={{
        label: t('vehicles.riders.contact'),
        hint: t('vehicles.riders.shareHint'),
        inputMode: 'email',
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      saveLabel={t('vehicles.riders.shareButton')}
      onSave={contact => addRider({ vehicleId: vehicle.id, contact }).unwrap()}
    />
  );
}
