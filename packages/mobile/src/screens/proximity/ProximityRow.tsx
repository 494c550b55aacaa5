// Home's toggle for proximity unlock, with a live line on what it is doing.

import type { Vehicle } from '@kickstand/shared';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ToggleRow } from '../../components/ToggleRow';
import { useConfirm } from '../../hooks/useConfirm';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { formatTime } from '../../i18n/format';
import { switchProximity } from '../../services/proximity/toggle';
import { selectSwitchedOn } from '../../store/proximity';
import { selectRadio, selectStatus } from '../../store/proximityStatus';
import { spacing } from '../../theme/theme';

interface ProximityRowProps {
  vehicle: Vehicle;
}

export function ProximityRow({ vehicle }: ProximityRowProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const bluetooth = usePermission('bluetooth');
  const notifications = usePermission('notifications');
  const on = useAppSelector(state => selectSwitchedOn(state, vehicle));
  const status = useAppSelector(state => selectStatus(state, vehicle.id));
  const radio = useAppSelector(selectRadio);
  const problem = on && radio !== 'on' ? radio : null;

  async function switchOn() {
    const explanation = t('proximity.explanation', { returnObjects: true });
    if (!(await confirm({ ...explanation, destructive: false }))) return;

    await bluetooth.request();
    switchProximity(runtime, vehicle.id, true);
    await notifications.request();
  }

  const line = problem
    ? t(`proximity.radio.${problem}`)
    : t(`proximity.status.${status?.phase ?? 'off'}`, {
        time: status?.pausedUntil && formatTime(status.pausedUntil),
      });
  const remedy =
    bluetooth.state === 'blocked'
      ? { label: t('common.openSettings'), onPress: bluetooth.openSettings }
      : {
          label: t('proximity.allow'),
          onPress: () => void bluetooth.request(),
        };

  return (
    <>
      <ToggleRow
        icon={problem ? BluetoothOff : Bluetooth}
        title={t('proximity.title')}
        detail={line}
        on={on}
        onChange={wanted =>
          wanted ? void switchOn() : switchProximity(runtime, vehicle.id, false)
        }
      />
      {problem === 'unauthorized' && (
        <Button kind="secondary" style={styles.remedy} {...remedy} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remedy: { marginHorizontal: spacing.l, marginBottom: spacing.m },
});
