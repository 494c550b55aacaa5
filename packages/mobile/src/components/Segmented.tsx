// A choice of one among a few, side by side.

import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentedProps<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
  disabled?: boolean;
}

export function Segmented<Choice extends string>({
  label,
  choices,
  labelOf,
  chosen,
  onChoose,
  disabled,
}: SegmentedProps<Choice>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {choices.map(choice => (
        <Tappable
          key={choice}
          role="radio"
          label={labelOf(choice)}
          aria-checked={choice === chosen}
          disabled={disabled}
          onPress={() => onChoose(choice)}
          style={[
            styles.segment,
            choice === chosen && { backgroundColor: colors.accent },
          ]}
        >
          <AppText
            variant="label"
            color={choice === chosen ? 'onAccent' : 'text'}
            style={styles.label}
          >
            {labelOf(choice)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.m },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.m,
  },
  label: { textAlign: 'center' },
});
