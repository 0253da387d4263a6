// A page's toast and its offer to undo. They take room of their own, so they cover nothing.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ToastManager, { Toast } from 'toastify-react-native';

import { useI18n } from '../../hooks/useI18n';
import { endUndo, undoLatest, useLatestToast, type ToastMessage } from '../../stores/toastStore';
import { RADIUS, SPACING, PALETTE, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { AppButton, IconButton } from './buttons';
import { Column, Row, type RowProps } from './layout';
import { TONE_ICONS } from './messages';

const LEAST_HEIGHT = TOUCH_TARGET.button + SPACING.s;

const TEST_IDS = { good: 'toast-good', quiet: 'toast-quiet', error: 'toast-wrong' };

function ToastBox({
  tone,
  children,
  ...props
}: RowProps & Pick<ToastMessage, 'tone'>): ReactElement {
  return (
    <Row testID={TEST_IDS[tone]} style={[styles.box, { borderColor: PALETTE[tone] }]} {...props}>
      <AppIcon name={TONE_ICONS[tone]} tone={tone} />
      {children}
    </Row>
  );
}

const CONFIG = { default: ({ props }: { props?: unknown }) => props as ReactElement };

/** toastify positions its toast absolutely, so this keeps the room for it. */
function TimedToast({ tone, text, endsAt }: ToastMessage & { endsAt: number }): ReactElement {
  const [height, setHeight] = useState(LEAST_HEIGHT);
  useEffect(() => {
    Toast.show({
      visibilityTime: Math.max(1, endsAt - performance.now()),
      onHide: () => useLatestToast.setState({ toast: undefined }),
      props: (
        <ToastBox tone={tone} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <AppText size="note" weight="medium" maxFontScale={1.5} style={styles.text}>
            {text}
          </AppText>
        </ToastBox>
      ),
    });
  }, [tone, text, endsAt]);
  return (
    <View style={{ height: height + 2 * SPACING.xs }}>
      <ToastManager
        useModal={false}
        showProgressBar={false}
        config={CONFIG}
        topOffset={SPACING.xs}
      />
    </View>
  );
}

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
  box: {
    alignSelf: 'stretch',
    minHeight: LEAST_HEIGHT,
    marginHorizontal: SPACING.s,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: PALETTE.input,
  },
  text: { flex: 1, paddingRight: SPACING.s },
  offer: { paddingVertical: SPACING.xs },
  // With large text, Undo moves to a line of its own.
  removal: { flexGrow: 1, flexBasis: 120 },
  undo: { alignSelf: 'center' },
});
