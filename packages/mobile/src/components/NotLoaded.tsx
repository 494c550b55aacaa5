// Stands where server data will be: a spinner, or why it could not be had.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../services/api/errors';
import { spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { EmptyState } from './EmptyState';

interface NotLoadedProps {
  query: { error?: unknown; refetch: () => unknown };
}

export function NotLoaded({ query }: NotLoadedProps) {
  const { t } = useTranslation();
  const colors = useColors();

  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        size="large"
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      text={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
