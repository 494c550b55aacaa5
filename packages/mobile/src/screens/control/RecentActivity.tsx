// Who did what, when and how. Commands still queued on this phone come first.

import { isFinal, type Command, type Vehicle } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import { useAppSelector } from '../../hooks/useStore';
import { formatDayAndTime, joinFacts } from '../../i18n/format';
import { useGetRecentCommandsQuery } from '../../services/api/commands';
import { selectUser } from '../../store/profile';
import { selectQueue, type QueuedRecord } from '../../store/queue';
import { COMMAND_ICONS } from './commandIcons';

const ROWS_SHOWN = 10;

interface RecentActivityProps {
  vehicle: Vehicle;
}

export function RecentActivity({ vehicle }: RecentActivityProps) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useGetRecentCommandsQuery(vehicle.id);
  const queued = useAppSelector(selectQueue)
    .filter(({ vehicleId }) => vehicleId === vehicle.id)
    .reverse();
  const synced = data?.items.filter(({ state }) => isFinal(state)) ?? [];
  const entries = [...queued, ...synced].slice(0, ROWS_SHOWN);
  const placeholder = data ? t('control.activity.empty') : t('common.loading');

  // Another member may have caused the change.
  useRefetchOnChange(refetch, vehicle.lockChangedAt);

  return (
    <Section title={t('control.activity.title')}>
      {entries.map(entry => (
        <Entry
          key={'id' in entry ? entry.id : `queued-${entry.commandId}`}
          entry={entry}
        />
      ))}
      {isError && (
        <Row color="muted" title={t('control.activity.unavailable')} />
      )}
      {!isError && entries.length === 0 && (
        <Row color="muted" title={placeholder} />
      )}
    </Section>
  );
}

function Entry({ entry }: { entry: Command | QueuedRecord }) {
  const { t } = useTranslation();
  const now = useNow();
  const user = useAppSelector(selectUser);
  const synced = 'id' in entry;
  const name =
    synced && entry.userId !== user?.id
      ? entry.userName
      : t('control.activity.you');
  const channel = synced ? entry.channel : 'bluetooth';
  const result = entry.state === 'succeeded' ? 'succeeded' : 'tried';
  const details = [
    formatDayAndTime(entry.createdAt, now),
    entry.proximity
      ? t('control.activity.proximity')
      : t(`control.${channel}.title`),
    entry.failReason,
    !synced && t('control.activity.queued'),
  ];

  return (
    <Row
      icon={COMMAND_ICONS[entry.type]}
      title={t(`control.activity.${result}.${entry.type}`, { name })}
      detail={joinFacts(details)}
    />
  );
}
