// Shows the latest toast in the app's own look, and has screen readers say it.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { useSpoken } from '../../hooks/useSpoken';
import { useWording } from '../../hooks/useWording';
import { useLatestToast, type ToastMessage } from '../../stores/toastStore';
import { CORNER, GAP, INK, TARGET } from '../../theme/tokens';
import { Action, GlyphAction } from '../common/buttons';
import { Glyph } from '../common/Glyph';
import { Row } from '../common/layout';
import { TONE_GLYPHS } from '../common/messages';
import { Txt } from '../common/Txt';

const SHOWN_MS = { plain: 4000, withUndo: 10_000 };

function ToastBody({ tone, text, undo }: ToastMessage): ReactElement {
  const { t } = useWording();

  function takeBack(): unknown {
    Toast.hide();
    return undo?.();
  }

  return (
    <Row testID={`toast-${tone}`} style={[styles.toast, { borderColor: INK[tone] }]}>
      <Glyph name={TONE_GLYPHS[tone]} tone={tone} />
      <Row spread grow>
        <Txt size="note" weight="medium">
          {text}
        </Txt>
        {undo && <Action kind="link" label={t('common.undo')} onPress={takeBack} testID="undo" />}
      </Row>
      {undo && (
        <GlyphAction icon="close" tone="quiet" label={t('common.close')} onPress={Toast.hide} />
      )}
    </Row>
  );
}

const CONFIG = {
  default: ({ props }: { props?: unknown }) => <ToastBody {...(props as ToastMessage)} />,
};

export function Toasts(): ReactElement {
  const toast = useLatestToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const liveRegion = useSpoken(toast);
  useEffect(() => {
    if (toast)
      Toast.show({ props: toast, visibilityTime: SHOWN_MS[toast.undo ? 'withUndo' : 'plain'] });
  }, [toast]);
  return (
    <View style={[styles.layer, toast?.undo ? styles.tappable : styles.passive]} {...liveRegion}>
      <ToastManager
        useModal={false}
        showProgressBar={false}
        config={CONFIG}
        topOffset={top + GAP.l}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  tappable: { pointerEvents: 'box-none' },
  // A toast with nothing to tap lets taps through to the back button under it.
  passive: { pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: TARGET.button + GAP.s,
    marginHorizontal: GAP.s,
    paddingLeft: 12,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.card,
    borderWidth: 1,
    backgroundColor: INK.input,
  },
});
