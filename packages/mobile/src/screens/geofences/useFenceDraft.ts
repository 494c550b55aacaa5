// The fence being edited: its values, what is wrong with them, and saving it.

import {
  countCharacters,
  GEOFENCE_NAME_MAX_LENGTH,
  positionOf,
  type CampusInfo,
  type Geofence,
  type GeofenceInput,
  type Vehicle,
} from '@kickstand/shared';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppSelector } from '../../hooks/useStore';
import {
  useAddGeofenceMutation,
  useChangeGeofenceMutation,
  useDeleteGeofenceMutation,
} from '../../services/api/geofences';
import { selectCampus } from '../../store/campus';

export function useFenceDraft(vehicle: Vehicle, fence?: Geofence) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const campus = useAppSelector(selectCampus);
  const [addGeofence, adding] = useAddGeofenceMutation();
  const [changeGeofence, changing] = useChangeGeofenceMutation();
  const [deleteGeofence, deleting] = useDeleteGeofenceMutation();

  const [original] = useState<GeofenceInput>(
    fence ?? newFence(vehicle, campus)
  );
  const [draft, setDraft] = useState(original);
  const nameField = useRef<TextInput>(null);
  const [triedToSave, setTriedToSave] = useState(false);
  const leave = useDiscardGuard(!shallowEqual(draft, original));

  const name = draft.name.trim();
  const nameTooLong = countCharacters(name) > GEOFENCE_NAME_MAX_LENGTH;
  const sameTimes =
    draft.activeHours !== null &&
    draft.activeHours.from === draft.activeHours.to;

  function nameProblem() {
    if (nameTooLong)
      return t('common.tooLong', { max: GEOFENCE_NAME_MAX_LENGTH });
    return triedToSave && !name ? t('geofences.editor.nameMissing') : undefined;
  }

  async function save() {
    setTriedToSave(true);
    // Focus also scrolls the field, and its error, into view.
    if (!name || nameTooLong) return nameField.current?.focus();
    if (sameTimes) return;
    const saving = fence
      ? changeGeofence({ fence, changes: draft })
      : addGeofence({ vehicleId: vehicle.id, input: draft });
    if (!(await saving).error) leave();
  }

  async function remove(saved: Geofence) {
    const question = t('geofences.editor.confirmDelete', {
      name: saved.name,
      returnObjects: true,
    });
    if (!(await confirm(question))) return;
    if (!(await deleteGeofence(saved)).error) leave();
  }

  return {
    draft,
    edit: (changes: Partial<GeofenceInput>) =>
      setDraft(before => ({ ...before, ...changes })),
    nameField,
    nameProblem: nameProblem(),
    hoursProblem: sameTimes ? t('geofences.editor.sameTimes') : undefined,
    save,
    remove,
    busy: adding.isLoading || changing.isLoading || deleting.isLoading,
    error: adding.error ?? changing.error ?? deleting.error,
  };
}

function newFence(vehicle: Vehicle, campus: CampusInfo | null): GeofenceInput {
  const centre = positionOf(vehicle) ?? campus?.center ?? { lat: 0, lng: 0 };
  return {
    name: '',
    centerLat: centre.lat,
    centerLng: centre.lng,
    radiusM: 200,
    alertOn: 'exit',
    enabled: true,
    onlyWhileLocked: false,
    activeHours: null,
  };
}
