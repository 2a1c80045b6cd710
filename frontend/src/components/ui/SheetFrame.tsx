import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/theme';
import { Gradient } from './Gradient';
import { InputHost } from './Input';

export interface SheetFrameProps {
  heading: ReactNode;
  children: ReactNode;
  /** The scrim, which lies behind the sheet. */
  backdrop: ReactNode;
  canSwipeAway: boolean;
  onClose(): void;
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <Gradient name="screen" style={[style, styles.background]} />;
}

export function SheetFrame({
  heading,
  children,
  backdrop,
  canSwipeAway,
  onClose,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      {backdrop}
      <BottomSheet
        accessible={false}
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - space.xxl}
        enablePanDownToClose={canSwipeAway}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
        >
          {heading}
          <InputHost value={BottomSheetTextInput as never}>{children}</InputHost>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    pointerEvents: 'none',
  },
  handle: { backgroundColor: colors.muted },
  content: { paddingHorizontal: space.lg, gap: space.lg },
});
