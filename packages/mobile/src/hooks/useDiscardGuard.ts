// Asks before a screen with unsaved edits is left.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that lifts the guard. Call it after a save. */
export function useDiscardGuard(edited: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(edited, ({ data: { action } }) => {
    if (saved.current) return navigation.dispatch(action);

    void confirm(t('common.discard', { returnObjects: true })).then(
      discard => discard && navigation.dispatch(action)
    );
  });

  return () => {
    saved.current = true;
  };
}
