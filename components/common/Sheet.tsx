// A sheet at the bottom of the screen. It shows for as long as it is rendered.
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../../hooks/useWording';
import { holdSecondTap } from '../../services/secondTap';
import { CORNER, GAP, INK, WIDEST_PAGE } from '../../theme/tokens';
import { GlyphAction } from './buttons';
import { Row } from './layout';
import { Heading } from './Txt';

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
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const isWeb = Platform.OS === 'web';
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
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.beside, { minHeight: top + GAP.l }]}
          onStartShouldSetResponder={() => !holdsInput}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
          <Row style={styles.header}>
            <Heading size="lead" mostScale={1.5} style={styles.beside}>
              {title}
            </Heading>
            <GlyphAction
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
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: INK.scrim },
  beside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST_PAGE,
    alignSelf: 'center',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: INK.card,
  },
  header: { paddingLeft: GAP.m, paddingRight: GAP.s, paddingTop: GAP.s },
  content: { padding: GAP.m, paddingTop: GAP.s, gap: GAP.s },
});

export const SHEET_CONTENT = styles.content;
