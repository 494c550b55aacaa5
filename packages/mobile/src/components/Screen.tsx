// A scrolling page that clears the safe areas and the keyboard, with room for
// its main action under the thumb.

import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { usePageInsets } from '../hooks/usePageInsets';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/theme';

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

export function Screen({ children, footer, onRefresh, testID }: ScreenProps) {
  const insets = usePageInsets();
  const headerHeight = useHeaderHeight();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, insets]}
    >
      <ScrollView
        testID={testID}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.l, padding: spacing.l },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
});
