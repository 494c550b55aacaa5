// Gives a screen the vehicle that its route names, and stands in for the screen
// when that vehicle is no longer the person's.

import type { Vehicle } from '@kickstand/shared';
import { useNavigation } from '@react-navigation/native';
import Moped from 'lucide-react-native/icons/moped';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { useAppSelector } from '../hooks/useStore';
import { selectVehicle } from '../store/garage';
import { useColors } from '../theme/useColors';
import type { ScreenProps, VehicleRoutes } from './types';

export type VehicleScreenProps<Name extends keyof VehicleRoutes> =
  ScreenProps<Name> & { vehicle: Vehicle };

export function withVehicle<Name extends keyof VehicleRoutes>(
  Screen: ComponentType<VehicleScreenProps<Name>>
) {
  return function VehicleScreen(props: ScreenProps<Name>) {
    const { t } = useTranslation();
    const colors = useColors();
    const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
    const { vehicleId } = props.route.params as VehicleRoutes[Name];
    const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));

    if (vehicle)
      return <Screen key={vehicle.id} {...props} vehicle={vehicle} />;
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
      >
        <EmptyState
          icon={Moped}
          title={t('common.vehicleGone.title')}
          text={t('common.vehicleGone.text')}
          action={{
            label: t('common.backToHome'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </View>
    );
  };
}
