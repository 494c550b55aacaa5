// Says so when the phone cannot reach the server. Otherwise shows nothing.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useStore';
import { selectConnectionProblem } from '../store/connection';
import { Banner } from './Banner';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const problem = useAppSelector(selectConnectionProblem);
  return (
    problem && (
      <Banner tone="warning" icon={WifiOff} title={t(`common.${problem}`)} />
    )
  );
}
