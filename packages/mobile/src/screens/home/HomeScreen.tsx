// The Home tab: the selected vehicle, or the way to a first one.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshVehicles } from '../../services/refresh';
import { selectShownVehicle, selectVehiclesLoaded } from '../../store/garage';
import { arrived } from '../../store/session';
import { NoVehicles } from '../vehicles/NoVehicles';
import { LockBar } from './LockBar';
import { VehicleOverview } from './VehicleOverview';

export function HomeScreen() {
  const runtime = useRuntime();
  const vehicle = useAppSelector(selectShownVehicle);
  useBindAfterSignIn(vehicle === undefined);
  if (!vehicle) return <NoVehicles />;

  return (
    <Screen
      testID="home"
      onRefresh={() => refreshVehicles(runtime)}
      footer={<LockBar vehicle={vehicle} />}
    >
      <VehicleOverview vehicle={vehicle} />
    </Screen>
  );
}

/** Opens Bind over Home, once, when someone signs in and has no vehicle. */
function useBindAfterSignIn(hasNoVehicle: boolean) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const justLoaded = useAppSelector(
    state => state.session.arriving && selectVehiclesLoaded(state)
  );

  useEffect(() => {
    if (!justLoaded) return;
    dispatch(arrived());
    if (hasNoVehicle) navigation.navigate('Bind');
  }, [justLoaded, hasNoVehicle, dispatch, navigation]);
}
