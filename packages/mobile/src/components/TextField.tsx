// A labelled input, with its hint or its error beneath it.

import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, size, spacing, typography } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  const restingBorder = focused ? colors.accent : colors.outline;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : restingBorder,
          },
        ]}
        {...input}
      />
      {note !== undefined && (
        <AppText variant="note" color={error ? 'danger' : 'muted'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: size.control,
    paddingHorizontal: spacing.m,
    borderWidth: size.outline / 2,
    borderRadius: radius.m,
    fontSize: typography.body.fontSize,
  },
});
