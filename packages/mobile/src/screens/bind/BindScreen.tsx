// Binds a vehicle by its frame number and the code on its control module.

import {
  cleanCode,
  countCharacters,
  findVinProblem,
  isBindingCode,
  NICKNAME_MAX_LENGTH,
} from '@kickstand/shared';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useBindVehicleMutation } from '../../services/api/vehicles';

export function BindScreen() {
  const { t } = useTranslation();
  const [bindVehicle, binding] = useBindVehicleMutation();
  const [typed, setTyped] = useState({ vin: '', code: '', nickname: '' });
  const leave = useDiscardGuard(Object.values(typed).some(Boolean));

  const vin = cleanCode(typed.vin);
  const code = cleanCode(typed.code);
  const nickname = typed.nickname.trim();
  const vinProblem = findVinProblem(vin);
  const nicknameTooLong = countCharacters(nickname) > NICKNAME_MAX_LENGTH;

  const field = (name: keyof typeof typed) => ({
    label: t(`bind.${name}`),
    value: typed[name],
    onChangeText(text: string) {
      setTyped({ ...typed, [name]: text });
      if (binding.isError) binding.reset();
    },
  });

  async function save() {
    const { error } = await bindVehicle({
      vin,
      code,
      nickname: nickname || undefined,
    });
    if (!error) leave(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={binding.error} />
          <Button
            label={t('common.save')}
            onPress={() => void save()}
            disabled={
              vinProblem !== null || !isBindingCode(code) || nicknameTooLong
            }
            busy={binding.isLoading}
          />
        </>
      }
    >
      <AppText color="muted">{t('bind.intro')}</AppText>
      <TextField
        {...field('vin')}
        hint={t('bind.vinHint')}
        error={
          vin && vinProblem
            ? t(`bind.vinProblems.${vinProblem}`, { length: vin.length })
            : undefined
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        {...field('code')}
        hint={t('bind.codeHint')}
        error={code && !isBindingCode(code) ? t('bind.codeProblem') : undefined}
        inputMode="numeric"
        autoComplete="off"
      />
      <TextField
        {...field('nickname')}
        error={
          nicknameTooLong
            ? t('common.tooLong', { max: NICKNAME_MAX_LENGTH })
            : undefined
        }
      />
    </Screen>
  );
}
