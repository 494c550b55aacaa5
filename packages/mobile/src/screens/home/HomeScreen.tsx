// The Home tab: the selected vehicle, or the way to a first one.

import { useNavigation } from '@react-navigation/native';
import Moped from 'lucide-react-native/icons/moped';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useGetVehiclesQuery } from '../../services/api/vehicles';
import { selectShownVehicle, selectVehiclesLoaded } from '../../store/garage';
import { arrived } from '../../store/session';
import { LockBar } from './LockBar';
import { VehicleOverview } from './VehicleOverview';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = useGetVehiclesQuery(undefined, {
    selectFromResult: ({ error }) => ({ error }),
  });
  const vehicle = useAppSelector(selectShownVehicle);
  const loaded = useAppSelector(selectVehiclesLoaded);
  const arriving = useAppSelector(state => state.session.arriving);

  useEffect(() => {
    if (!arriving || !loaded) return;
    dispatch(arrived());
    if (!vehicle) navigation.navigate('Bind');
  }, [arriving, loaded, vehicle, dispatch, navigation]);

  return (
    <Screen
      testID="home"
      onRefresh={query.refetch}
      footer={vehicle && <LockBar vehicle={vehicle} />}
    >
      {vehicle && <VehicleOverview vehicle={vehicle} />}
      {!loaded && <NotLoaded query={query} />}
      {loaded && !vehicle && (
        <>
          <ConnectionBanner />
          <EmptyState
            icon={Moped}
            title={t('home.empty.title')}
            text={t('home.empty.text')}
            action={{
              label: t('home.bind'),
              onPress: () => navigation.navigate('Bind'),
            }}
          />
        </>
      )}
    </Screen>
  );
}
