// The big remote button. When it is disabled, Bluetooth appears beside it.

import type { Vehicle } from '@kickstand/shared';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useControl } from '../../hooks/useControl';
import { size, spacing } from '../../theme/theme';
import { COMMAND_ICONS } from '../control/commandIcons';
import { CommandResult } from '../control/CommandResult';

interface LockBarProps {
  vehicle: Vehicle;
}

export function LockBar({ vehicle }: LockBarProps) {
  const { t } = useTranslation();
  const { pending, blocker, send } = useControl(vehicle);
  const type = vehicle.locked ? 'unlock' : 'lock';

  const remote = {
    label: t(`control.short.${type}`),
    icon: COMMAND_ICONS[type],
    onPress: () => send(type, 'cloud'),
  };
  const bluetooth = {
    label: t(`control.bluetooth.${type}`),
    icon: Bluetooth,
    onPress: () => send(type, 'bluetooth'),
  };
  const usable = blocker ? bluetooth : remote;

  return (
    <>
      <CommandResult vehicle={vehicle} />
      <View style={styles.bar}>
        {blocker && <Button {...remote} disabled />}
        <Button
          {...usable}
          label={pending ? t(`control.pending.${pending.type}`) : usable.label}
          busy={pending !== undefined}
          style={styles.usable}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.s },
  usable: { flex: 1, minHeight: size.mainControl },
});
