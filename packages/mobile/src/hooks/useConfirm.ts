// Asks before something that cannot be undone.

import { useTranslation } from 'react-i18next';
import type { Question } from '../device/dialogs';
import { useDevice } from './useRuntime';

type Wording = Pick<Question, 'title' | 'message' | 'confirmLabel'>;

export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();

  return (question: Wording & Partial<Question>) =>
    dialogs.confirm({
      cancelLabel: t('common.cancel'),
      destructive: true,
      ...question,
    });
}
