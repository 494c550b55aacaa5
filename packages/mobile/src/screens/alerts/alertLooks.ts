// The icon and colour of each type of alert.

import type { AlertType } from '@kickstand/shared';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Siren from 'lucide-react-native/icons/siren';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { Tone } from '../../theme/theme';

export const ALERT_LOOKS: Record<AlertType, { icon: LucideIcon; tone: Tone }> =
  {
    vibration: { icon: Vibrate, tone: 'danger' },
    fence_exit: { icon: MapPinX, tone: 'danger' },
    fence_enter: { icon: MapPinCheck, tone: 'accent' },
    lost_moved: { icon: Siren, tone: 'danger' },
    left_unlocked: { icon: LockOpen, tone: 'warning' },
    low_battery: { icon: BatteryLow, tone: 'warning' },
    offline: { icon: CloudOff, tone: 'warning' },
  };
