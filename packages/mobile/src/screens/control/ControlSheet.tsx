// Every way to control the vehicle, and who has used them lately.

import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { lockWord } from '../home/lockWord';
import { ChannelControls } from './ChannelControls';
import { CommandResult } from './CommandResult';
import { RecentActivity } from './RecentActivity';

export function ControlSheet({ vehicle }: VehicleScreenProps<'Controls'>) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      title={t('titles.Controls')}
      subtitle={`${t(`home.${lockWord(vehicle)}`)} · ${vehicle.nickname}`}
    >
      <ChannelControls vehicle={vehicle} channel="cloud" />
      <ChannelControls vehicle={vehicle} channel="bluetooth" />
      <CommandResult vehicle={vehicle} />
      <RecentActivity vehicle={vehicle} />
    </Sheet>
  );
}
