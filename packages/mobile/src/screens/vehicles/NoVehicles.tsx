// The page for when there is no vehicle to show: none yet, or not yet loaded.

import { useNavigation } from '@react-navigation/native';
import Moped from 'lucide-react-native/icons/moped';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { useGetVehiclesQuery } from '../../services/api/vehicles';
import { selectVehiclesLoaded } from '../../store/garage';

export function NoVehicles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetVehiclesQuery();
  const loaded = useAppSelector(selectVehiclesLoaded);
  if (!loaded) return <NotLoaded query={query} />;

  return (
    <Screen onRefresh={query.refetch}>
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
    </Screen>
  );
}
