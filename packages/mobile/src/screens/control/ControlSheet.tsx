// Every way to control the vehicle, and who has used them lately.

import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useControl } from '../../hooks/useControl';
import { joinFacts } from '../../i18n/format';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { lockWord } from '../home/lockWord';
import { ChannelControls } from './ChannelControls';
import { CommandResult } from './CommandResult';
import { RecentActivity } from './RecentActivity';

export function ControlSheet({ vehicle }: VehicleScreenProps<'Controls'>) {
  const { t } = useTranslation();
  const { run } = useControl(vehicle);

  return (
    <Sheet
      tall
      footer={run?.outcome && <CommandResult vehicle={vehicle} />}
      title={t('titles.Controls')}
      subtitle={joinFacts([t(`home.${lockWord(vehicle)}`), vehicle.nickname])}
    >
      <ChannelControls vehicle={vehicle} channel="cloud" />
      <ChannelControls vehicle={vehicle} channel="bluetooth" />
      <RecentActivity vehicle={vehicle} />
    </Sheet>
  );
}
