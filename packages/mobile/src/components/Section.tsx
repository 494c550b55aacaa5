// A card of rows with hairlines between them, under an optional heading.

import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          color="muted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {rows.map((row, index) => (
          <View
            key={row.key}
            style={
              index > 0 && [styles.divided, { borderColor: colors.hairline }]
            }
          >
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="note" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  title: { paddingHorizontal: spacing.l, textTransform: 'uppercase' },
  card: { borderRadius: radius.l, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  footnote: { paddingHorizontal: spacing.l },
});
