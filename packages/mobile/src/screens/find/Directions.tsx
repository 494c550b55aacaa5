// How long the walk is, or what stands in the way of knowing.

import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { usePermission } from '../../hooks/usePermission';
import { formatDistance, formatDuration } from '../../i18n/format';
import { spacing } from '../../theme/theme';
import type { PhonePosition } from './usePhonePosition';
import type { WalkState } from './useWalk';

interface DirectionsProps {
  phone: PhonePosition;
  vehicleLocated: boolean;
  walk: WalkState | null;
}

export function Directions({ phone, vehicleLocated, walk }: DirectionsProps) {
  const { t } = useTranslation();
  const { openSettings } = usePermission('location');
  const phoneProblem = phone === 'denied' || phone === 'noFix' ? phone : null;
  const problem = vehicleLocated ? phoneProblem : 'noPosition';

  if (problem) {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        title={t(`find.${problem}.title`)}
        text={t(`find.${problem}.text`)}
        actions={
          problem === 'denied'
            ? [{ label: t('common.openSettings'), onPress: openSettings }]
            : undefined
        }
      />
    );
  }

  return (
    <View style={styles.line}>
      <Icon shape={Footprints} color="accent" />
      <AppText style={styles.words}>
        {walk === null || typeof walk === 'string'
          ? t(`find.${walk ?? 'locating'}`)
          : t('find.walk', {
              duration: formatDuration(walk.durationS),
              length: formatDistance(walk.lengthM),
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  words: { flex: 1 },
});
