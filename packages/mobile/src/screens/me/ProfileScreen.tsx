// Changes the person's name.

import { DISPLAY_NAME_MAX_LENGTH } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { OneFieldForm } from '../../components/OneFieldForm';
import { useAppSelector } from '../../hooks/useStore';
import { useUpdateMeMutation } from '../../services/api/me';
import { selectUser } from '../../store/profile';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();

  return (
    <OneFieldForm
      field={{
        label: t('me.name'),
        hint: t('me.nameHint'),
        autoComplete: 'name',
        autoCapitalize: 'words',
      }}
      initial={user?.displayName}
      maxCharacters={DISPLAY_NAME_MAX_LENGTH}
      saveLabel={t('common.save')}
      onSave={displayName => updateMe({ displayName }).unwrap()}
    />
  );
}
