// The owner's anti-theft settings, and whether the vehicle has them yet.

import { ALARM_SENSITIVITIES } from '@kickstand/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { ToggleRow } from '../../components/ToggleRow';
import { useConfirm } from '../../hooks/useConfirm';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { useUpdateVehicleMutation } from '../../services/api/vehicles';
import { spacing } from '../../theme/theme';

export function SecurityScreen({
  vehicle,
  navigation,
}: VehicleScreenProps<'Security'>) {
  const { id, alarmSensitivity, lostMode, settingsApplied } = vehicle;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [update, saving] = useUpdateVehicleMutation();

  async function setLost(lost: boolean) {
    const question = lost
      ? {
          title: t('security.lost.ask'),
          message: t('security.lost.effects'),
          confirmLabel: t('security.lost.title'),
        }
      : {
          ...t('security.lost.found', { returnObjects: true }),
          destructive: false,
        };
    if (await confirm(question)) await update({ id, lostMode: lost });
  }

  const delivery = settingsApplied ? (
    <Banner tone="success" icon={CircleCheck} title={t('security.applied')} />
  ) : (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('security.waiting.title')}
      text={t('security.waiting.text')}
    />
  );

  return (
    <Screen
      footer={saving.error ? <ErrorBanner error={saving.error} /> : delivery}
    >
      <ConnectionBanner />
      <Section footnote={t('security.autoArm.detail')}>
        <Row
          icon={ShieldCheck}
          title={t('security.autoArm.title')}
          value={t('security.autoArm.value')}
        />
      </Section>
      <Section
        title={t('security.sensitivity.title')}
        footnote={t(`security.sensitivity.hints.${alarmSensitivity}`)}
      >
        <View style={styles.choices}>
          <Segmented
            label={t('security.sensitivity.title')}
            choices={ALARM_SENSITIVITIES}
            labelOf={choice => t(`security.sensitivity.choices.${choice}`)}
            chosen={alarmSensitivity}
            onChoose={choice => void update({ id, alarmSensitivity: choice })}
            disabled={saving.isLoading}
          />
        </View>
      </Section>
      <Section
        title={t('security.lost.section')}
        footnote={t('security.lost.effects')}
      >
        <ToggleRow
          icon={Siren}
          title={t('security.lost.title')}
          on={lostMode}
          onChange={lost => void setLost(lost)}
          disabled={saving.isLoading}
        />
        {lostMode && (
          <Row
            icon={Navigation}
            title={t('security.lost.find')}
            onPress={() => navigation.navigate('Find', { vehicleId: id })}
          />
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { padding: spacing.s },
});
