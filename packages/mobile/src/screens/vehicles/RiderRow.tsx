// One rider, whom the owner can remove or hand the vehicle over to.

import type { Member } from '@kickstand/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { useConfirm } from '../../hooks/useConfirm';
import {
  useRemoveRiderMutation,
  useTransferVehicleMutation,
} from '../../services/api/members';
import { size, spacing } from '../../theme/theme';

interface RiderRowProps {
  vehicleId: string;
  rider: Member;
}

export function RiderRow({
  vehicleId,
  rider: { userId, contact },
}: RiderRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [transfer, transferring] = useTransferVehicleMutation();
  const [remove, removing] = useRemoveRiderMutation();

  async function onTransfer() {
    const question = t('vehicles.riders.confirmTransfer', {
      contact,
      returnObjects: true,
    });
    if (await confirm(question)) await transfer({ vehicleId, userId });
  }

  async function onRemove() {
    const question = t('vehicles.riders.confirmRemove', {
      contact,
      returnObjects: true,
    });
    if (await confirm(question)) await remove({ vehicleId, userId });
  }

  return (
    <View>
      <Row icon={UserRound} title={contact} />
      <View style={styles.below}>
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            label={t('vehicles.riders.transfer')}
            onPress={() => void onTransfer()}
            busy={transferring.isLoading}
            style={styles.button}
          />
          <Button
            kind="danger"
            label={t('vehicles.riders.remove')}
            onPress={() => void onRemove()}
            busy={removing.isLoading}
            style={styles.button}
          />
        </View>
        <ErrorBanner error={transferring.error ?? removing.error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  below: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.m,
  },
  buttons: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1, minHeight: size.target },
});
