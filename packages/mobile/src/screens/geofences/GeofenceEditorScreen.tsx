// Draws or changes one geofence, under a live circle on the map.

import { ALERT_ON_CHOICES, type LatLng } from '@kickstand/shared';
import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { MapPage } from '../../components/map/MapPage';
import { markerAt } from '../../components/map/markerAt';
import { vehicleMarker } from '../../components/map/vehicleMarker';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import type { VehicleScreenProps } from '../../navigation/withVehicle';
import { spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { FenceConditions } from './FenceConditions';
import { circleOf, cornersOf } from './fenceShapes';
import { RadiusSlider } from './RadiusSlider';
import { useFenceDraft } from './useFenceDraft';

export function GeofenceEditorScreen({
  vehicle,
  route,
}: VehicleScreenProps<'GeofenceEditor'>) {
  const { fence } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const {
    draft,
    edit,
    nameField,
    nameProblem,
    hoursProblem,
    save,
    remove,
    busy,
    error,
  } = useFenceDraft(vehicle, fence);
  const [draggedTo, setDraggedTo] = useState<LatLng | null>(null);

  const moveTo = ({ lat, lng }: LatLng) =>
    edit({ centerLat: lat, centerLng: lng });

  // Only the circle follows a drag. The camera waits for the drop, or the map
  // would slide from under the finger.
  function onDrag(position: LatLng, dropped: boolean) {
    setDraggedTo(dropped ? null : position);
    if (dropped) moveTo(position);
  }

  const circle = circleOf('draft', draft, colors);
  const map = {
    frame: cornersOf(circle),
    circles: [{ ...circle, center: draggedTo ?? circle.center }],
    markers: [
      ...vehicleMarker(vehicle, { small: true }),
      ...markerAt(circle.center, {
        id: 'centre',
        label: t('geofences.editor.pin'),
        icon: Move,
        color: 'accent',
        onDrag,
      }),
    ],
    onPress: moveTo,
  };
  const footer = (
    <>
      {hoursProblem && <Banner tone="danger" title={hoursProblem} />}
      <ErrorBanner error={error} />
      <View style={styles.buttons}>
        {fence && (
          <Button
            kind="danger"
            label={t('geofences.editor.delete')}
            onPress={() => void remove(fence)}
            disabled={busy}
            style={styles.button}
          />
        )}
        <Button
          label={t('common.save')}
          onPress={() => void save()}
          busy={busy}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <MapPage map={map} subject={JSON.stringify(map.frame)} footer={footer}>
      <View>
        <AppText role="heading" variant="title">
          {t(
            fence ? 'geofences.editor.editTitle' : 'geofences.editor.newTitle'
          )}
        </AppText>
        <AppText variant="note" color="muted">
          {t('geofences.editor.hint')}
        </AppText>
      </View>
      <TextField
        ref={nameField}
        label={t('geofences.editor.name')}
        placeholder={t('geofences.editor.namePlaceholder')}
        value={draft.name}
        onChangeText={name => edit({ name })}
        error={nameProblem}
        enterKeyHint="done"
      />
      <RadiusSlider
        radiusM={draft.radiusM}
        onChange={radiusM => edit({ radiusM })}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('geofences.editor.alertOn')}</AppText>
        <Segmented
          label={t('geofences.editor.alertOn')}
          choices={ALERT_ON_CHOICES}
          labelOf={choice => t(`geofences.editor.choices.${choice}`)}
          chosen={draft.alertOn}
          onChoose={alertOn => edit({ alertOn })}
        />
      </View>
      <FenceConditions draft={draft} onEdit={edit} />
    </MapPage>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1 },
});
