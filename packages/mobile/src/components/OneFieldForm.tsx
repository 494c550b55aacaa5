// A page that asks for one text, saves it and goes back.

import { countCharacters } from '@kickstand/shared';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { describeError } from '../services/api/errors';
import { Button } from './Button';
import { Screen } from './Screen';
import { TextField } from './TextField';

interface OneFieldFormProps {
  field: ComponentProps<typeof TextField>;
  initial?: string;
  maxCharacters?: number;
  saveLabel: string;
  /** Rejects with the error to show. */
  onSave: (text: string) => Promise<unknown>;
}

export function OneFieldForm({
  field,
  initial = '',
  maxCharacters = Infinity,
  saveLabel,
  onSave,
}: OneFieldFormProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [saving, setSaving] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const text = typed.trim();
  const tooLong = countCharacters(text) > maxCharacters;
  const canSave = text !== '' && !tooLong;
  const leave = useDiscardGuard(text !== initial);

  async function save() {
    if (!canSave || saving) return;
    setSaving(true);
    try {
      await onSave(text);
      leave();
    } catch (error) {
      setRefusal(describeError(error));
      setSaving(false);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={saveLabel}
          onPress={() => void save()}
          disabled={!canSave}
          busy={saving}
        />
      }
    >
      <TextField
        {...field}
        value={typed}
        onChangeText={changed => {
          setTyped(changed);
          setRefusal(undefined);
        }}
        onSubmitEditing={() => void save()}
        error={tooLong ? t('common.tooLong', { max: maxCharacters }) : refusal}
        enterKeyHint="done"
        autoFocus
      />
    </Screen>
  );
}
