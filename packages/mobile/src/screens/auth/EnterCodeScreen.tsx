// Takes the one-time code, and signs in as soon as it is whole.

import { SIGN_IN_CODE_LENGTH } from '@kickstand/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import {
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '../../services/api/auth';
import { describeError } from '../../services/api/errors';
import { beginSession } from '../../services/session';

const RESEND_AFTER_S = 30;

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { contact } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useNow(1000);
  const [sendCode, sending] = useSendCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);
  const [verifying, setVerifying] = useState(false);
  const [problem, setProblem] = useState<string>();
  const seconds = RESEND_AFTER_S - Math.round((now - sentAt) / 1000);

  async function signIn(whole: string) {
    setVerifying(true);
    try {
      await beginSession(
        runtime,
        await verifyCode({ contact, code: whole }).unwrap()
      );
    } catch (error) {
      setProblem(describeError(error));
      setVerifying(false);
    }
  }

  function onType(text: string) {
    const digits = text
      .normalize('NFKC')
      .replace(/\D/g, '')
      .slice(0, SIGN_IN_CODE_LENGTH);
    if (verifying || digits === code) return;
    setCode(digits);
    setProblem(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) void signIn(digits);
  }

  async function resend() {
    const { error } = await sendCode({ contact });
    setProblem(error && describeError(error));
    if (error) return;
    setCode('');
    setSentAt(now);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('auth.signIn')}
          onPress={() => void signIn(code)}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          busy={verifying}
        />
      }
    >
      <AppText color="muted">{t('auth.sentTo', { contact })}</AppText>
      <TextField
        label={t('auth.code')}
        error={problem}
        value={code}
        onChangeText={onType}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        kind="plain"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        onPress={() => void resend()}
        disabled={seconds > 0}
        busy={sending.isLoading}
      />
    </Screen>
  );
}
