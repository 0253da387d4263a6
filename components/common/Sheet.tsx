// A sheet at the bottom of the screen. It shows for as long as it is rendered.
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WindowShown } from '../../hooks/useAutoFocus';
import { useI18n } from '../../hooks/useI18n';
import { holdSecondTap } from '../../services/secondTap';
import { RADIUS, SPACING, PALETTE, MAX_PAGE_WIDTH } from '../../theme/tokens';
import { Heading } from './AppText';
import { IconButton } from './buttons';
import { Row } from './layout';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** A stray tap beside the sheet must not throw typed text away. */
  holdsInput?: boolean;
  /** For a child that is a list and scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, holdsInput, list, children }: SheetProps): ReactElement {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  const isWeb = Platform.OS === 'web';
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => {
    holdSecondTap();
    return holdSecondTap;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isWeb ? 'none' : 'fade'}
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.beside, { minHeight: top + SPACING.l }]}
          onStartShouldSetResponder={() => !holdsInput}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
          <Row style={styles.header}>
            <Heading size="lead" maxFontScale={1.5} style={styles.beside}>
              {title}
            </Heading>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              testID="sheet-close"
            />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={isWeb ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SHEET_CONTENT}
            >
              <WindowShown value={shown}>{children}</WindowShown>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PALETTE.scrim },
  beside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: PALETTE.card,
  },
  header: { paddingLeft: SPACING.m, paddingRight: SPACING.s, paddingTop: SPACING.s },
  content: { padding: SPACING.m, paddingTop: SPACING.s, gap: SPACING.s },
});

export const SHEET_CONTENT = styles.content;
