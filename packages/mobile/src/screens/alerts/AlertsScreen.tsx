// The alerts of all the person's vehicles, newest first.

import { useFocusEffect } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { DayList } from '../../components/DayList';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  alertsOutdated,
  useGetAlertsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkAllReadMutation,
} from '../../services/api/alerts';
import { selectConnectionProblem } from '../../store/connection';
import { spacing } from '../../theme/theme';
import { AlertRow } from './AlertRow';
import { NotificationsHint } from './NotificationsHint';
import { useOpenAlert } from './useOpenAlert';

export function AlertsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connectionProblem = useAppSelector(selectConnectionProblem);
  const alerts = useGetAlertsInfiniteQuery();
  const { data: unread = 0 } = useGetUnreadCountQuery();
  const [markAllRead, marking] = useMarkAllReadMutation();
  const open = useOpenAlert();
  useFocusEffect(
    useCallback(() => void dispatch(alertsOutdated()), [dispatch])
  );

  const header = (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {t('titles.Alerts')}
        </AppText>
        {unread > 0 && (
          <Button
            kind="plain"
            label={t('alerts.markAllRead')}
            onPress={() => void markAllRead()}
            busy={marking.isLoading}
            disabled={connectionProblem !== null}
            style={styles.markAll}
          />
        )}
      </View>
      {unread > 0 && <ErrorBanner error={marking.error} />}
      {alerts.data && <ConnectionBanner />}
      <NotificationsHint />
    </>
  );

  return (
    <DayList
      query={alerts}
      timeOf={alert => alert.at}
      renderRow={alert => (
        <AlertRow key={alert.id} alert={alert} onOpen={open} />
      )}
      header={header}
      empty={
        <EmptyState
          icon={ShieldCheck}
          {...t('alerts.empty', { returnObjects: true })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Its padding overhangs, so that the list stays put when the button goes.
  markAll: { margin: -spacing.m },
});
