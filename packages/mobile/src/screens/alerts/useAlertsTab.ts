// The Alerts tab's badge of unread alerts.

import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useGetUnreadCountQuery } from '../../services/api/alerts';

/** The badge has room for two characters. */
const BADGE_MAX = 9;

export function useAlertsTab(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { data: unread } = useGetUnreadCountQuery();
  if (!unread) return {};

  const badge = unread > BADGE_MAX ? `${BADGE_MAX}+` : unread;
  return {
    tabBarBadge: badge,
    tabBarAccessibilityLabel: t('alerts.tabWithUnread', { badge }),
  };
}
