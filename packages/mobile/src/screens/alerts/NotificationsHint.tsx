// Says so when the phone will show no notification. Otherwise shows nothing.

import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { usePermission } from '../../hooks/usePermission';

export function NotificationsHint() {
  const { t } = useTranslation();
  const { state, request, openSettings } = usePermission('notifications');
  if (!state || state === 'granted') return null;

  const action =
    state === 'blocked'
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('alerts.notificationsOff.allow'), onPress: request };

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alerts.notificationsOff.title')}
      text={t('alerts.notificationsOff.text')}
      actions={[action]}
    />
  );
}
