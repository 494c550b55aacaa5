// Fills a page that has nothing to show, and says what to do next.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  action?: Action;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.emblem, { backgroundColor: colors.accentSoft }]}>
        <Icon shape={icon} color="accent" size="iconLarge" />
      </View>
      <AppText role="heading" variant="title" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="muted" style={styles.centered}>
        {text}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    padding: spacing.xl,
  },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.s,
    borderRadius: radius.round,
  },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.l, paddingHorizontal: spacing.xl },
});
