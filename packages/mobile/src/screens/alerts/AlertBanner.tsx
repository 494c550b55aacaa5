// The alert that Find was opened from.

import type { AlertEvent } from '@kickstand/shared';
import { Banner } from '../../components/Banner';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { describeAlert } from '../../services/alerts/describe';
import { ALERT_LOOKS } from './alertLooks';
import { usePlace } from './usePlace';

interface AlertBannerProps {
  alert: AlertEvent;
}

export function AlertBanner({ alert }: AlertBannerProps) {
  const now = useNow();
  const place = usePlace(alert);
  return (
    <Banner
      {...ALERT_LOOKS[alert.type]}
      title={describeAlert(alert)}
      text={`${formatDayAndTime(alert.at, now)} · ${place}`}
    />
  );
}
