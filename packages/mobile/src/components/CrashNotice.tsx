// Shown in place of the app after a render error, with a way back to Home.

import Wrench from 'lucide-react-native/icons/wrench';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Wrench}
      title={t('common.crash.title')}
      text={t('common.crash.text')}
      action={{ label: t('common.backToHome'), onPress: resetErrorBoundary }}
    />
  );
}
