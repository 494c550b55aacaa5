// One line of a Section. With `onPress` the whole row is a button.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing, type ColorName } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface RowProps {
  title: string;
  /** A smaller line under the title. */
  detail?: string;
  /** A short text at the right. */
  value?: string;
  icon?: LucideIcon;
  /** Colours the title and icon of a row that acts instead of leading on. */
  color?: ColorName;
  /** Takes the chevron's place; null leaves it empty. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  selected?: boolean;
}

export function Row({
  title,
  detail,
  value,
  icon,
  color,
  trailing,
  onPress,
  disabled,
  selected,
}: RowProps) {
  const ink = disabled ? 'muted' : color;
  const leadsOn = onPress && !color && trailing === undefined;
  const content = (
    <>
      {icon && <Icon shape={icon} color={ink ?? 'muted'} />}
      <View style={styles.words}>
        <AppText color={ink}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="note" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      )}
      {leadsOn ? <Icon shape={ChevronRight} color="outline" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      aria-selected={selected}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  words: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
