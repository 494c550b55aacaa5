// Asks before a screen with unsaved edits is left.

import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns the way to leave with no question, for after a save. */
export function useDiscardGuard(edited: boolean) {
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

  return (way: NavigationAction = CommonActions.goBack()) => {
    saved.current = true;
    // The person may have left while it was saving.
    if (navigation.isFocused()) navigation.dispatch(way);
  };
}
