// One alert in the list: what, which vehicle, where and when.

import type { AlertEvent } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { formatTime } from '../../i18n/format';
import { describeAlert } from '../../services/alerts/describe';
import { radius, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { ALERT_LOOKS } from './alertLooks';
import { usePlace } from './usePlace';

interface AlertRowProps {
  alert: AlertEvent;
  onOpen: (alert: AlertEvent) => void;
}

export function AlertRow({ alert, onOpen }: AlertRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const place = usePlace(alert);
  const { read, vehicleName } = alert;
  const { icon, tone } = ALERT_LOOKS[alert.type];
  const title = describeAlert(alert);
  const time = formatTime(alert.at);
  const words = [!read && t('alerts.unread'), title, vehicleName, time, place];

  return (
    <Tappable
      label={words.filter(Boolean).join(', ')}
      onPress={() => onOpen(alert)}
      style={styles.row}
    >
      <View style={[styles.emblem, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon shape={icon} color={tone} />
      </View>
      <View style={styles.wide}>
        <View style={styles.line}>
          <AppText variant={read ? 'body' : 'strong'} style={styles.wide}>
            {title}
          </AppText>
          {!read && (
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          )}
        </View>
        <AppText variant="note" color={read ? 'muted' : 'text'}>
          {`${time} · ${vehicleName}`}
        </AppText>
        <AppText variant="note" color="muted">
          {place}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  emblem: { padding: spacing.s, borderRadius: radius.round },
  wide: { flex: 1 },
  line: { flexDirection: 'row', gap: spacing.s },
  dot: {
    width: spacing.s,
    height: spacing.s,
    marginTop: spacing.s,
    borderRadius: radius.round,
  },
});
