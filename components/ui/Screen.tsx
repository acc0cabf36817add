import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LARGE_TEXT_DISPLAY_SIZE, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content, and above the keyboard. It holds the main button. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** False when the content is a list that scrolls by itself; see `useListPadding`. */
  isScrollable?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Returns the padding that keeps a screen's content clear of the edges and the tab bar. */
export function useListPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInTabs ? SIZES.tabBar + SPACING.lg : 0;
  const paddingBottom = useSafeAreaInsets().bottom + tabBarHeight + SPACING.xl;
  return { paddingHorizontal: SPACING.gutter, paddingBottom };
}

/** The page, safe areas and keyboard handling of every screen. */
export function Screen({
  header,
  children,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
}: ScreenProps & { header?: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = useListPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so its window does not shrink for the keyboard either.
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.page },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && <View style={[styles.centered, styles.header]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.centered, styles.content, padding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.centered, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.border, paddingBottom: insets.bottom }]}>
          <Column style={[styles.centered, styles.footerContent]}>{footer}</Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface TabHeaderProps {
  title: string;
  /** A short line above the title, such as the date. */
  overline?: string;
  accessory?: ReactNode;
}

/** A tab's screen. Its header scrolls with the content, unless the content scrolls by itself. */
export function TabScreen({
  title,
  overline,
  accessory,
  children,
  ...props
}: ScreenProps & TabHeaderProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const header = (
    <Row spread align="flex-end" style={styles.tabHeader}>
      <Column gap="none" style={styles.shrink}>
        {overline ? <Text variant="section">{overline}</Text> : null}
        <Text variant="title" role="heading" style={isTextLarge && LARGE_TEXT_DISPLAY_SIZE}>
          {title}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
  if (props.isScrollable === false) {
    return (
      <Screen {...props} header={header}>
        {children}
      </Screen>
    );
  }
  return (
    <Screen {...props}>
      <View style={styles.scrollingHeader}>{header}</View>
      {children}
    </Screen>
  );
}

/** A pushed screen, with a back button. */
export function StackScreen({
  title,
  onBack,
  ...props
}: ScreenProps & { title: string; onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const header = (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        variant="amount"
        role="heading"
        style={isTextLarge ? styles.largeStackTitle : styles.stackTitle}
      >
        {title}
      </Text>
    </Row>
  );
  return <Screen {...props} header={header} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  centered: { width: '100%', maxWidth: SIZES.content, alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  scrollingHeader: { paddingTop: SPACING.md },
  tabHeader: { paddingTop: SPACING.sm },
  stackTitle: {
    flex: 1,
    marginRight: SIZES.target + SPACING.sm,
    fontSize: 28,
    lineHeight: 32,
    textAlign: 'center',
  },
  // The header is pinned, so its title grows more slowly: from 28 at 140% text to 40 at 200%.
  largeStackTitle: { flex: 1, fontSize: 20, lineHeight: 22 },
  content: { flexGrow: 1, gap: SPACING.md },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
