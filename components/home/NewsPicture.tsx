// A news item's image, over a drawn background that shows when there is none.
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { BACKEND_URL } from '../../services/backendAddress';
import { RADIUS, PALETTE } from '../../theme/tokens';

/** Fills its parent. */
export function NewsPicture({ imageUrl }: { imageUrl: string }): ReactElement {
  const uri = imageUrl.startsWith('/') ? BACKEND_URL + imageUrl : imageUrl;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      <View style={[styles.ball, styles.large]} />
      <View style={[styles.ball, styles.small]} />
      {uri ? <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: PALETTE.news, overflow: 'hidden' },
  ball: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: PALETTE.action },
  large: { width: 150, height: 150, top: -70, right: -30, opacity: 0.45 },
  small: { width: 44, height: 44, top: 8, right: 132, opacity: 0.25 },
});
