// A page's toast and its offer to undo. They take room of their own, so they cover nothing.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { endUndo, undoLatest, useLatestToast, type ToastMessage } from '../../stores/toastStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { AppButton, IconButton } from './buttons';
import { Column, Row } from './layout';
import { TimedToast } from './TimedToast';
import { ToastBox } from './ToastBox';

/** Not shown by toastify, whose one touchable around a toast hides its buttons from VoiceOver. */
function UndoOffer({ removals: [latest, ...earlier] }: { removals: ToastMessage[] }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.offer}>
      <ToastBox tone={latest.tone}>
        <Row spread grow>
          <Column gap="none" style={styles.removal}>
            <AppText size="note" weight="medium" maxFontScale={1.5}>
              {latest.text}
            </AppText>
            {earlier.length > 0 && (
              <AppText size="small" tone="quiet" maxFontScale={1.5}>
                {t('common.moreToUndo', { more: earlier.length })}
              </AppText>
            )}
          </Column>
          <AppButton
            kind="link"
            label={t('common.undo')}
            aria-label={t('common.named', { action: t('common.undo'), name: latest.text })}
            onPress={undoLatest}
            style={styles.undo}
            testID="undo"
          />
        </Row>
        <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={endUndo} />
      </ToastBox>
    </View>
  );
}

function FocusedToasts(): ReactElement {
  const { toast, removals } = useLatestToast();
  const inView = useIsFocused();
  return (
    <View role={Platform.OS === 'web' ? 'status' : undefined}>
      {inView && toast && <TimedToast key={toast.endsAt} {...toast} />}
      {inView && removals.length > 0 && <UndoOffer removals={removals} />}
    </View>
  );
}

/** The age gate lies outside the navigation, and has none. */
export function Toasts(): ReactElement | null {
  return useContext(NavigationContext) ? <FocusedToasts /> : null;
}

const styles = StyleSheet.create({
  offer: { paddingVertical: SPACING.xs },
  // With large text, Undo moves to a line of its own.
  removal: { flexGrow: 1, flexBasis: 120 },
  undo: { alignSelf: 'center' },
});
