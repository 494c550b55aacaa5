// One fence in the list: what it alerts on, where the vehicle is, and its switch.

import type { Geofence } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { formatDistance, joinFacts } from '../../i18n/format';
import { spacing } from '../../theme/theme';

interface FenceRowProps {
  fence: Geofence;
  vehicleLocated: boolean;
  onOpen: () => void;
  onSwitch: (enabled: boolean) => void;
}

export function FenceRow({
  fence,
  vehicleLocated,
  onOpen,
  onSwitch,
}: FenceRowProps) {
  const { t } = useTranslation();
  const { name, enabled, activeHours } = fence;
  const side =
    vehicleLocated &&
    t(fence.insideNow ? 'geofences.inside' : 'geofences.outside');
  const state = [
    enabled ? side : t('geofences.off'),
    formatDistance(fence.radiusM),
  ];
  const rule = [
    t(`geofences.alertsOn.${fence.alertOn}`),
    fence.onlyWhileLocked && t('geofences.editor.onlyWhileLocked'),
    activeHours && t('geofences.hoursRange', { ...activeHours }),
  ];

  // Side by side, since a screen reader cannot reach a switch inside a button.
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Row
          title={name}
          detail={`${joinFacts(state)}\n${joinFacts(rule)}`}
          trailing={null}
          onPress={onOpen}
        />
      </View>
      <Toggle label={name} on={enabled} onChange={onSwitch} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.l },
  words: { flex: 1 },
});
