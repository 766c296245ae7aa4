import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '@/constants/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button, IconButton } from './Button';
import { KeyboardSafeView } from './keyboard';
import { Row } from './Layout';
import { SwipeDownArea } from './SwipeDownArea';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal bottom sheet. It is visible while it is mounted. Android's back button closes it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSafeView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <SwipeDownArea onSwipe={onClose}>
            <Row isSpread style={styles.header}>
              <AppText variant="heading" role="heading" isScaleLimited>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color={COLORS.textSecondary} onPress={onClose} />
            </Row>
          </SwipeDownArea>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardSafeView>
    </Modal>
  );
}

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  status?: { isPending: boolean; error: unknown };
}

/** Confirms a destructive action. The safe choice is the filled button. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  status,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <AppText>{message}</AppText>
      {children}
      <ErrorBanner error={status?.error} />
      <Button
        label={confirmLabel}
        variant="outlined"
        isDestructive
        isLoading={status?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.scrim },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
});
