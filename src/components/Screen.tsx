import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, type Ref, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '@/constants/colors';
import { CONTENT_COLUMN, HEADER_HEIGHT, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { KeyboardSafeView } from './keyboard';
import { Column, Row } from './Layout';
import { useIsScrollLocked } from './scrollLock';
import { ShellContext } from './ShellContext';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A tab has a large title and no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  headerAction?: ReactNode;
  /** Stays below the header while the content scrolls. */
  pinnedContent?: ReactNode;
  footer?: ReactNode;
  /** Set when the child is a list that scrolls itself. It should use LIST_PROPS. */
  hasOwnScroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

const SCROLL_PROPS = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { ...CONTENT_COLUMN, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.lg },
} as const;

export const LIST_PROPS = { ...SCROLL_PROPS, initialNumToRender: 8, windowSize: 5 };

function Header({ title, isTab, headerAction }: Pick<ScreenProps, 'title' | 'isTab' | 'headerAction'>) {
  const navigation = useNavigation();
  return (
    <Row style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-left" size={32} label="Back" onPress={navigation.goBack} />}
      <AppText
        variant={isTab ? 'title' : 'heading'}
        role="heading"
        isCentered={!isTab}
        isScaleLimited
        style={styles.fill}
      >
        {title}
      </AppText>
      {headerAction ?? <View style={styles.actionPlaceholder} />}
    </Row>
  );
}

export function Screen({
  pinnedContent,
  footer,
  hasOwnScroll,
  scrollRef,

  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { screenBanners } = use(ShellContext);
  const isScrollLocked = useIsScrollLocked();
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  return (
    // Android is edge-to-edge, so its window does not resize for the keyboard either.
    <KeyboardSafeView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <Header {...headerProps} />
      {pinnedContent && (
        <Column gap="sm" style={styles.pinned}>
          {pinnedContent}
        </Column>
      )}
      {hasOwnScroll ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView ref={scrollRef} scrollEnabled={!isScrollLocked} {...SCROLL_PROPS}>
          {children}
        </ScrollView>
      )}
      {screenBanners}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  fill: { flex: 1 },
  header: { ...CONTENT_COLUMN, minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.sm },
  tabHeader: { paddingLeft: SPACING.lg },
  actionPlaceholder: { width: MIN_TARGET_SIZE },
  pinned: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.footer,
  },
  footerContent: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
});
