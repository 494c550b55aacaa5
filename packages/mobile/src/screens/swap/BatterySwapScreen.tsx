// Explains battery swapping, then hands over to the operator's mini-program.

import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useGetCampusQuery } from '../../services/api/campus';
import { selectCampus } from '../../store/campus';

export function BatterySwapScreen() {
  const { t } = useTranslation();
  const query = useGetCampusQuery();
  const campus = useAppSelector(selectCampus);
  if (!campus) return <NotLoaded query={query} />;

  const url = campus.batterySwapUrl;
  const words = url ? 'swap' : 'swap.notOffered';
  return (
    <Screen footer={url ? <OpenMiniProgram url={url} /> : undefined}>
      <EmptyState
        icon={BatteryCharging}
        title={t(`${words}.title`)}
        text={t(`${words}.text`)}
      />
    </Screen>
  );
}

function OpenMiniProgram({ url }: { url: string }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const foreground = useAppSelector(state => state.phone.foreground);
  const [installed, setInstalled] = useState(true);

  // Checked again on coming back, perhaps from installing it.
  useEffect(() => {
    if (foreground)
      links.canOpen(url).then(setInstalled, () => setInstalled(false));
  }, [links, url, foreground]);

  return (
    <>
      {!installed && <Banner tone="warning" title={t('swap.install')} />}
      <Button
        label={t('swap.open')}
        icon={ExternalLink}
        disabled={!installed}
        onPress={() => void links.open(url).catch(() => setInstalled(false))}
      />
    </>
  );
}
