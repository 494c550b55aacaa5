// Asks for a phone number or e-mail address, and sends a code to it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useSendCodeMutation } from '../../services/api/auth';
import { describeError } from '../../services/api/errors';
import { spacing } from '../../theme/theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const sessionEnded = useAppSelector(state => state.session.endedByServer);
  const [sendCode, sending] = useSendCodeMutation();
  const [typed, setTyped] = useState('');
  const contact = typed.trim();

  async function submit() {
    if (!contact || sending.isLoading) return;
    const { error } = await sendCode({ contact });
    if (!error) navigation.navigate('EnterCode', { contact });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('auth.sendCode')}
          onPress={() => void submit()}
          disabled={!contact}
          busy={sending.isLoading}
        />
      }
    >
      <View style={styles.welcome}>
        <Mark />
        <AppText role="heading" variant="display" style={styles.name}>
          {t('auth.appName')}
        </AppText>
        <AppText color="muted">{t('auth.tagline')}</AppText>
      </View>
      {sessionEnded && <Banner tone="warning" title={t('auth.sessionEnded')} />}
      <TextField
        label={t('auth.contact')}
        hint={t('auth.contactHint')}
        error={sending.error && describeError(sending.error)}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          if (sending.isError) sending.reset();
        }}
        onSubmitEditing={() => void submit()}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  name: { marginTop: spacing.l },
});
