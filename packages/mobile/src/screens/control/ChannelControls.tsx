// The four commands over one channel, with why they are disabled if they are.

import {
  COMMAND_TYPES,
  type CommandChannel,
  type Vehicle,
} from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Tappable } from '../../components/Tappable';
import { useControl } from '../../hooks/useControl';
import { radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { COMMAND_ICONS } from './commandIcons';

interface ChannelControlsProps {
  vehicle: Vehicle;
  channel: CommandChannel;
}

export function ChannelControls({ vehicle, channel }: ChannelControlsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { pending, blocker, send } = useControl(vehicle);
  const blocked = channel === 'cloud' ? blocker : null;
  const disabled = Boolean(blocked ?? pending);

  function footnote() {
    if (blocked) return t(`control.blockers.${blocked}`);
    if (pending?.channel === channel)
      return t(`control.pending.${pending.type}`);
    return pending ? t('control.busy') : t(`control.${channel}.hint`);
  }

  return (
    <Section title={t(`control.${channel}.title`)} footnote={footnote()}>
      <View style={styles.controls}>
        {COMMAND_TYPES.map(type => {
          const busy = pending?.channel === channel && pending.type === type;
          return (
            <Tappable
              key={type}
              label={t(`control.${channel}.${type}`)}
              onPress={() => send(type, channel)}
              disabled={disabled}
              aria-busy={busy}
              style={styles.control}
            >
              <View
                style={[
                  styles.disc,
                  {
                    backgroundColor: disabled ? colors.fill : colors.accentSoft,
                  },
                ]}
              >
                {busy ? (
                  <ActivityIndicator color={colors.accent} aria-hidden />
                ) : (
                  <Icon
                    shape={COMMAND_ICONS[type]}
                    color={disabled ? 'muted' : 'accent'}
                  />
                )}
              </View>
              <AppText
                variant="label"
                color={disabled ? 'muted' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`control.short.${type}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  control: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.m,
  },
  disc: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
