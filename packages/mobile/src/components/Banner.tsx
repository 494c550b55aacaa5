// A tinted notice with an optional next step. Screen readers announce it when
// it appears or changes.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, type Tone } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface BannerProps {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  text?: string;
  actions?: Action[];
}

export function Banner({
  tone,
  icon = CircleAlert,
  title,
  text,
  actions,
}: BannerProps) {
  const colors = useColors();
  useAnnouncement(text ? `${title}. ${text}` : title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon shape={icon} color={tone} />
      <View style={styles.words}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {text !== undefined && <AppText variant="note">{text}</AppText>}
        {actions && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Tappable key={action.label} style={styles.action} {...action}>
                <AppText variant="label" color={tone} style={styles.link}>
                  {action.label}
                </AppText>
              </Tappable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.m,
    padding: spacing.m,
    borderRadius: radius.m,
  },
  words: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.m,
  },
  action: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
