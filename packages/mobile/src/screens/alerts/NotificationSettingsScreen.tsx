// A switch for each type of alert.

import { ALERT_TYPES } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { channelOf } from '../../services/alerts/notification';
import {
  useChangeNotificationSettingsMutation,
  useGetNotificationSettingsQuery,
} from '../../services/api/notifications';
import { ALERT_LOOKS } from './alertLooks';
import { NotificationsHint } from './NotificationsHint';

const CHANNELS = ['theft', 'reminders'] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useGetNotificationSettingsQuery();
  const [change, saving] = useChangeNotificationSettingsMutation();
  const settings = query.data;
  if (!settings) return <NotLoaded query={query} />;

  return (
    <Screen footer={saving.error && <ErrorBanner error={saving.error} />}>
      <ConnectionBanner />
      <NotificationsHint />
      {CHANNELS.map(channel => (
        <Section
          key={channel}
          {...t(`alerts.settings.${channel}`, { returnObjects: true })}
        >
          {ALERT_TYPES.filter(type => channelOf(type) === channel).map(type => (
            <ToggleRow
              key={type}
              icon={ALERT_LOOKS[type].icon}
              title={t(`alerts.types.${type}.setting`)}
              on={settings[type]}
              onChange={on => void change({ [type]: on })}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
