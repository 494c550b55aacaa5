// Who an owner shares a vehicle with.

import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/NotLoaded';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useGetMembersQuery } from '../../services/api/members';
import { RiderRow } from './RiderRow';

interface RidersProps {
  vehicleId: string;
}

export function Riders({ vehicleId }: RidersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetMembersQuery(vehicleId);
  if (!query.data) return <NotLoaded query={query} />;

  return (
    <Section
      title={t('vehicles.riders.title')}
      footnote={t('vehicles.riders.rights')}
    >
      {query.data
        .filter(({ role }) => role === 'rider')
        .map(rider => (
          <RiderRow key={rider.userId} vehicleId={vehicleId} rider={rider} />
        ))}
      <Row
        icon={UserRoundPlus}
        color="accent"
        title={t('vehicles.riders.share')}
        onPress={() => navigation.navigate('ShareVehicle', { vehicleId })}
      />
    </Section>
  );
}
