// The two optional limits on when a fence alerts.

import type { ActiveHours, GeofenceInput } from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { useDevice } from '../../hooks/useRuntime';

const OVERNIGHT = { from: '22:00', to: '07:00' };
const ENDS = ['from', 'to'] as const;

interface FenceConditionsProps {
  draft: GeofenceInput;
  onEdit: (changes: Partial<GeofenceInput>) => void;
}

export function FenceConditions({ draft, onEdit }: FenceConditionsProps) {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const hours = draft.activeHours;

  return (
    <Section>
      <ToggleRow
        title={t('geofences.editor.onlyWhileLocked')}
        detail={t('geofences.editor.onlyWhileLockedDetail')}
        on={draft.onlyWhileLocked}
        onChange={onlyWhileLocked => onEdit({ onlyWhileLocked })}
      />
      <ToggleRow
        title={t('geofences.editor.hours')}
        detail={t('geofences.editor.hoursDetail')}
        on={hours !== null}
        onChange={on =>
          onEdit({ activeHours: on ? inPhoneZone(OVERNIGHT) : null })
        }
      />
      {hours &&
        ENDS.map(end => (
          <Row
            key={end}
            title={t(`geofences.editor.${end}`)}
            trailing={
              <TimePicker
                label={t(`geofences.editor.${end}`)}
                time={hours[end]}
                onChange={time =>
                  onEdit({
                    activeHours: inPhoneZone({ ...hours, [end]: time }),
                  })
                }
              />
            }
          />
        ))}
    </Section>
  );
}

function inPhoneZone({ from, to }: Omit<ActiveHours, 'timeZone'>): ActiveHours {
  return {
    from,
    to,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
