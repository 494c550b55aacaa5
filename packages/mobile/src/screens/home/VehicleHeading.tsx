// The vehicle's name, which opens the switcher, and how fresh its status is.

import type { Vehicle } from '@kickstand/shared';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { formatAge } from '../../i18n/format';
import { isOnlineAt } from '../../services/control/remoteBlocker';
import { selectVehicles } from '../../store/garage';
import { radius, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const LONG_NAME = 16;

interface VehicleHeadingProps {
  vehicle: Vehicle;
}

export function VehicleHeading({ vehicle }: VehicleHeadingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const now = useNow();
  const hasOthers = useAppSelector(state => selectVehicles(state).length > 1);
  const online = isOnlineAt(vehicle, now);
  const name = (
    <AppText
      role="heading"
      variant={vehicle.nickname.length > LONG_NAME ? 'title' : 'headline'}
      style={styles.shrinks}
    >
      {vehicle.nickname}
    </AppText>
  );

  return (
    <View>
      {hasOthers ? (
        <Tappable
          label={t('home.switchVehicle', { name: vehicle.nickname })}
          onPress={() => navigation.navigate('SwitchVehicle')}
          style={styles.line}
        >
          {name}
          <Icon shape={ChevronDown} color="accent" />
        </Tappable>
      ) : (
        name
      )}
      <View style={styles.line}>
        <View
          style={[
            styles.dot,
            { backgroundColor: online ? colors.success : colors.outline },
          ]}
        />
        <AppText variant="note" color="muted" style={styles.shrinks}>
          {vehicle.statusAt
            ? t('home.updated', {
                state: t(online ? 'home.online' : 'home.offline'),
                age: formatAge(vehicle.statusAt, now),
              })
            : t('home.neverUpdated')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  shrinks: { flexShrink: 1 },
  dot: { width: spacing.s, height: spacing.s, borderRadius: radius.round },
});
