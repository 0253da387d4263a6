// A message that goes away by itself. In a file of its own, toastify first loads when one is shown.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ToastManager, { Toast } from 'toastify-react-native';

import { useLatestToast, type ToastMessage } from '../../stores/toastStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { LEAST_HEIGHT, ToastBox } from './ToastBox';

const CONFIG = { default: ({ props }: { props?: unknown }) => props as ReactElement };

/** toastify positions its toast absolutely, so this keeps the room for it. */
export function TimedToast({
  tone,
  text,
  endsAt,
}: ToastMessage & { endsAt: number }): ReactElement {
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

const styles = StyleSheet.create({
  text: { flex: 1, paddingRight: SPACING.s },
});
