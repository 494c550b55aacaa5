// The browser's time input, in place of the phone's picker.

import type { TimePickerProps } from '../../packages/mobile/src/device/timePicker';
import { useColors } from '../../packages/mobile/src/theme/useColors';

export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 44,
        padding: '0 8px',
        border: 0,
        borderRadius: 8,
        font: '15px Arial, sans-serif',
        color: colors.text,
        background: colors.fill,
      }}
    />
  );
}
