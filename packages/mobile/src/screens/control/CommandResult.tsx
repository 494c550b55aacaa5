// How the vehicle's last command ended, and after a failure what to try next.

import type { Vehicle } from '@kickstand/shared';
import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useControl } from '../../hooks/useControl';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch } from '../../hooks/useStore';
import type { Problem } from '../../services/control/outcome';
import { runDismissed } from '../../store/control';

interface CommandResultProps {
  vehicle: Vehicle;
}

export function CommandResult({ vehicle }: CommandResultProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const { openSettings } = usePermission('bluetooth');
  const { run, send } = useControl(vehicle);
  if (!run?.outcome || !focused) return null;

  const { problem, reason } = run.outcome;
  if (!problem) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={t(`control.done.${run.type}`)}
      />
    );
  }

  const actions = {
    retry: {
      label: t('common.retry'),
      onPress: () => send(run.type, run.channel),
    },
    bluetooth: {
      label: t('control.tryBluetooth'),
      onPress: () => send(run.type, 'bluetooth'),
    },
    settings: { label: t('common.openSettings'), onPress: openSettings },
    dismiss: {
      label: t('common.dismiss'),
      onPress: () => dispatch(runDismissed(run)),
    },
  };
  const step = nextStep(problem, vehicle);

  return (
    <Banner
      tone="danger"
      title={reason ?? t(`control.problems.${problem}.title`)}
      text={t(`control.problems.${problem}.text`)}
      actions={step ? [actions[step], actions.dismiss] : [actions.dismiss]}
    />
  );
}

function nextStep(problem: Problem, { role }: Vehicle) {
  switch (problem) {
    case 'timedOut':
    case 'connectionLost':
      return 'bluetooth';
    case 'lost':
      return role === 'owner' ? 'bluetooth' : null;
    case 'permissionBlocked':
      return 'settings';
    case 'noRadio':
    case 'ownerOnly':
      return null;
    default:
      return 'retry';
  }
}
