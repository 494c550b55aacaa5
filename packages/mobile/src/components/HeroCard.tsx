// The dark gradient card that holds a screen's main answer.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../hooks/useRuntime';
import { radius, spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';

interface HeroCardProps {
  children: ReactNode;
}

export function HeroCard({ children }: HeroCardProps) {
  const colors = useColors();
  const { GradientView } = useDevice();
  return (
    <GradientView colors={[colors.heroFrom, colors.heroTo]} style={styles.card}>
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
});
