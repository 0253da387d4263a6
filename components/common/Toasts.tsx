// A page's toast and its offer to undo. They take room of their own, so they cover nothing.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ToastManager, { Toast } from 'toastify-react-native';

import { useWording } from '../../hooks/useWording';
import { endUndo, undoLatest, useLatestToast, type ToastMessage } from '../../stores/toastStore';
import { CORNER, GAP, INK, TARGET } from '../../theme/tokens';
import { Action, GlyphAction } from './buttons';
import { Glyph } from './Glyph';
import { Column, Row, type RowProps } from './layout';
import { TONE_GLYPHS } from './messages';
import { Txt } from './Txt';

const LEAST_HEIGHT = TARGET.button + GAP.s;

function ToastBox({
  tone,
  children,
  ...props
}: RowProps & Pick<ToastMessage, 'tone'>): ReactElement {
  return (
    <Row testID={`toast-${tone}`} style={[styles.box, { borderColor: INK[tone] }]} {...props}>
      <Glyph name={TONE_GLYPHS[tone]} tone={tone} />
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
          <Txt size="note" weight="medium" mostScale={1.5} style={styles.text}>
            {text}
          </Txt>
        </ToastBox>
      ),
    });
  }, [tone, text, endsAt]);
  return (
    <View style={{ height: height + 2 * GAP.xs }}>
      <ToastManager useModal={false} showProgressBar={false} config={CONFIG} topOffset={GAP.xs} />
    </View>
  );
}

/** Not shown by toastify, whose one touchable around a toast hides its buttons from VoiceOver. */
function UndoOffer({ removals: [latest, ...earlier] }: { removals: ToastMessage[] }): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.offer}>
      <ToastBox tone={latest.tone}>
        <Row spread grow>
          <Column gap="none" style={styles.removal}>
            <Txt size="note" weight="medium" mostScale={1.5}>
              {latest.text}
            </Txt>
            {earlier.length > 0 && (
              <Txt size="small" tone="quiet" mostScale={1.5}>
                {t('common.moreToUndo', { more: earlier.length })}
              </Txt>
            )}
          </Column>
          <Action
            kind="link"
            label={t('common.undo')}
            aria-label={t('common.named', { action: t('common.undo'), name: latest.text })}
            onPress={undoLatest}
            style={styles.undo}
            testID="undo"
          />
        </Row>
        <GlyphAction icon="close" tone="quiet" label={t('common.close')} onPress={endUndo} />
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
    marginHorizontal: GAP.s,
    paddingLeft: 12,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.card,
    borderWidth: 1,
    backgroundColor: INK.input,
  },
  text: { flex: 1, paddingRight: GAP.s },
  offer: { paddingVertical: GAP.xs },
  // With large text, Undo moves to a line of its own.
  removal: { flexGrow: 1, flexBasis: 120 },
  undo: { alignSelf: 'center' },
});
