import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING, SPRINGS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { IconButton } from './IconButton';
import { Column } from './Layout';
import { IsInSheetContext, SetOpenSheetIdsContext, TopSheetIdContext } from './SheetHost';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, Android's back button, a swipe down or a tap outside. */
  onClose(): void;
  title: string;
  description?: string;
  /** Turns off the swipe and the tap outside, for a sheet that holds typed text. */
  isPersistent?: boolean;
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ isPersistent, ...props }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { onClose } = props;
  const id = useId();
  const insets = useSafeAreaInsets();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    setOpenSheetIds((ids) => [...ids, id]);
    return () => setOpenSheetIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOpenSheetIds]);

  const isTopSheet = useContext(TopSheetIdContext) === id;
  useEffect(() => {
    if (!isTopSheet) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopSheet, onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      // Otherwise a screen reader treats the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      animationConfigs={SPRINGS.sheet}
      enablePanDownToClose={!isPersistent}
      keyboardBlurBehavior="restore"
      backdropComponent={isPersistent ? FixedBackdrop : ClosingBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // It also fires after the closing animation of a sheet that has already unmounted.
      onDismiss={() => modal.current && onClose()}
    >
      <SheetContent id={id} {...props} />
    </BottomSheetModal>
  );
}

function SheetContent({
  id,
  title,
  description,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'> & { id: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTopSheet = useContext(TopSheetIdContext) === id;
  const isTextLarge = useIsTextLarge();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <Column
        gap="md"
        role="dialog"
        aria-label={title}
        aria-modal={isTopSheet}
        aria-hidden={!isTopSheet}
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
      >
        <Column gap="xs">
          <View style={isTextLarge ? styles.stackedHeader : styles.header}>
            <Text
              variant="heading"
              role="heading"
              style={isTextLarge ? styles.stackedHeading : styles.heading}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {description ? <Text variant="supporting">{description}</Text> : null}
        </Column>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </Column>
    </BottomSheetScrollView>
  );
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior: 'close' | 'none' },
): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="close" />;
}

function FixedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().card }]} />;
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  heading: { flex: 1, paddingTop: 10 },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  stackedHeading: { alignSelf: 'stretch' },
  content: {
    width: '100%',
    maxWidth: SIZES.content,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
