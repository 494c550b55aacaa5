// The person's initial, name and sign-in contact.

import type { User } from '@kickstand/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

interface ProfileCardProps {
  user: User;
  onPress: () => void;
}

export function ProfileCard({ user, onPress }: ProfileCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [initial] = [...user.displayName];

  return (
    <Tappable
      label={t('me.editProfile', { name: user.displayName })}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={[styles.avatar, { backgroundColor: colors.accent }]}>
        <AppText variant="headline" color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.words}>
        <AppText variant="title">{user.displayName}</AppText>
        <AppText variant="note" color="muted">
          {user.email ?? user.phone}
        </AppText>
      </View>
      <Icon shape={Pencil} color="muted" size="iconSmall" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    padding: spacing.l,
    borderRadius: radius.l,
  },
  avatar: {
    width: size.mainControl,
    height: size.mainControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1 },
});
