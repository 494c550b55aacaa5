// The ways on from Home. A shared rider sees only those that are theirs.

import type { Vehicle } from '@kickstand/shared';
import { useNavigation } from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';

const TILES = [
  { route: 'Find', icon: Navigation, ownerOnly: false },
  { route: 'Geofences', icon: Radar, ownerOnly: true },
  { route: 'Security', icon: Shield, ownerOnly: true },
  { route: 'BatterySwap', icon: BatteryCharging, ownerOnly: false },
] as const;

interface TilesProps {
  vehicle: Vehicle;
}

export function Tiles({ vehicle }: TilesProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const tiles = TILES.filter(
    tile => vehicle.role === 'owner' || !tile.ownerOnly
  );

  return (
    <View style={styles.grid}>
      {tiles.map(({ route, icon }) => (
        <Tappable
          key={route}
          label={t(`home.tiles.${route}`)}
          onPress={() =>
            route === 'BatterySwap'
              ? navigation.navigate(route)
              : navigation.navigate(route, { vehicleId: vehicle.id })
          }
          style={[styles.tile, { backgroundColor: colors.card }]}
        >
          <Icon shape={icon} color="accent" />
          <AppText variant="strong" style={styles.label}>
            {t(`home.tiles.${route}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: size.mainControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.l,
    padding: spacing.s,
    borderRadius: radius.l,
  },
  label: { flexShrink: 1 },
});
