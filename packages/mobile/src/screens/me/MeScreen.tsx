// The Me tab: the profile, and the way to everything that is the person's own.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Moped from 'lucide-react-native/icons/moped';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useStore';
import { useGetMeQuery } from '../../services/api/me';
import { selectUser } from '../../store/profile';
import { ProfileCard } from './ProfileCard';
import { SignOutRows } from './SignOutRows';

const PAGES = [
  { route: 'MyVehicles', icon: Moped },
  { route: 'RidingData', icon: Route },
  { route: 'NotificationSettings', icon: Bell },
] as const;

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const { refetch } = useGetMeQuery();

  return (
    <Screen onRefresh={refetch}>
      <AppText role="heading" variant="headline">
        {t('titles.Me')}
      </AppText>
      <ConnectionBanner />
      {user && (
        <ProfileCard
          user={user}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      <Section>
        {PAGES.map(({ route, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`titles.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Section>
      <SignOutRows />
    </Screen>
  );
}
