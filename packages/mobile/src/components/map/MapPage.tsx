// A full-bleed map under round buttons and a rounded sheet. The map follows its
// frame until the person pans it; a button then brings it back.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { RoundButton } from '../RoundButton';
import { CampusMap } from './CampusMap';

interface MapPageProps {
  map: Omit<
    ComponentProps<typeof CampusMap>,
    'covered' | 'onPan' | 'following'
  >;
  /** When this changes, a panned map follows its frame again. */
  subject?: string;
  /** Scrolls inside the sheet. */
  children: ReactNode;
  /** Stays at the foot of the sheet. */
  footer?: ReactNode;
}

export function MapPage({ map, subject = '', children, footer }: MapPageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pannedFrom, setPannedFrom] = useState<string | null>(null);
  const following = pannedFrom !== subject;
  const top = insets.top + spacing.m;

  return (
    <View style={styles.page}>
      <CampusMap
        {...map}
        covered={{ top: top + size.target, bottom: sheetHeight }}
        following={following}
        onPan={() => setPannedFrom(subject)}
      />
      <RoundButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={[styles.back, { top }]}
      />
      {!following && (
        <RoundButton
          icon={LocateFixed}
          label={t('common.recentre')}
          onPress={() => setPannedFrom(null)}
          style={[styles.recentre, { top }]}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          onLayout={event => setSheetHeight(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            { backgroundColor: colors.ground, paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  back: { ...floating, position: 'absolute', left: spacing.l },
  recentre: { ...floating, position: 'absolute', right: spacing.l },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...floating,
    maxHeight: '60%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  content: { gap: spacing.m, padding: spacing.l },
  footer: { gap: spacing.s, padding: spacing.l, paddingTop: spacing.xs },
});
