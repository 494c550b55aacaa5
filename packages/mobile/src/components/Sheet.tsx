// A bottom sheet that is a route of its own, so that Back closes it.

import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, spacing } from '../theme/theme';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Opens to the top, so that changing content moves nothing under a thumb. */
  tall?: boolean;
  children: ReactNode;
  /** Stays at the foot of a tall sheet. */
  footer?: ReactNode;
}

const TALL = ['100%'];

export function Sheet({
  title,
  subtitle,
  tall = false,
  children,
  footer,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BottomSheet
      // Left on, a screen reader takes the whole sheet for one control.
      accessible={false}
      enablePanDownToClose
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      topInset={insets.top + spacing.xxl}
      onClose={close}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="note" color="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <RoundButton icon={X} label={t('common.close')} onPress={close} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {footer}
        </View>
      )}
    </BottomSheet>
  );
}

// The library's own three would each be read out as a control that does nothing.

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  const colors = useColors();
  const look = { backgroundColor: colors.ground, borderColor: colors.hairline };
  return <View style={[style, styles.sheet, look, { pointerEvents }]} />;
}

function Handle(props: BottomSheetHandleProps) {
  const colors = useColors();
  return (
    <BottomSheetHandle
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      indicatorStyle={{ backgroundColor: colors.outline }}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.xl, borderTopWidth: size.outline },
  content: { gap: spacing.l, padding: spacing.l, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  titles: { flex: 1 },
  footer: { padding: spacing.l, paddingTop: spacing.s },
});
