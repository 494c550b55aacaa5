// A time of day: iOS has an inline control for it, and Android a dialog.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { formatTime } from '../../i18n/format';
import type { TimePickerProps } from '../timePicker';

export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const [hours, minutes] = time.split(':').map(Number);
  const picker = {
    mode: 'time' as const,
    // Any day will do on which the clocks do not change.
    value: new Date(2020, 0, 15, hours, minutes),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatTime(date.getTime())),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Tappable
      label={`${label}, ${time}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.time}
    >
      <AppText variant="strong" color="accent">
        {time}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  time: { justifyContent: 'center' },
});
