// Honk, and Lock for a vehicle that was left unlocked. Both go over Bluetooth
// when they cannot go through the server.

import type { CommandType, Vehicle } from '@kickstand/shared';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useControl } from '../../hooks/useControl';
import { spacing } from '../../theme/theme';
import { COMMAND_ICONS } from '../control/commandIcons';
import { CommandResult } from '../control/CommandResult';

interface FindActionsProps {
  vehicle: Vehicle;
}

export function FindActions({ vehicle }: FindActionsProps) {
  const { t } = useTranslation();
  const { pending, blocker, send } = useControl(vehicle);

  const command = (type: CommandType) => ({
    icon: blocker ? Bluetooth : COMMAND_ICONS[type],
    onPress: () => send(type, blocker ? 'bluetooth' : 'cloud'),
    busy: pending?.type === type,
    disabled: pending !== undefined,
    style: styles.button,
  });

  return (
    <>
      <CommandResult vehicle={vehicle} />
      <View style={styles.buttons}>
        <Button
          label={t('find.honk')}
          kind={vehicle.locked ? 'primary' : 'secondary'}
          {...command('honk')}
        />
        {!vehicle.locked && (
          <Button label={t('control.short.lock')} {...command('lock')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1 },
});
