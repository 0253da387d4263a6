// The running camera, and a hint below it when it finds no order number.
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { barcodeReader } from '../../domain/orders/barcodeReader';
import { useI18n } from '../../hooks/useI18n';
import { prepareDecoder } from '../../services/barcodeDecoder';
import { RADIUS, PALETTE } from '../../theme/tokens';
import { Note } from '../common/AppText';
import { Notice } from '../common/messages';

/** No operator publishes its barcode's format. `itf14` reads ITF of any length. */
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['itf14', 'code128', 'pdf417', 'datamatrix', 'qr'],
};
const HINT_AFTER_MS = 10_000;

export interface ViewfinderProps {
  /** The order number that was scanned last. */
  previous?: string;
  onNumber: (orderNumber: string) => void;
  onFailure: () => void;
  /** The way out that a hint offers. */
  children: ReactNode;
}

export function Viewfinder({
  previous,
  onNumber,
  onFailure,
  children,
}: ViewfinderProps): ReactElement {
  const { t } = useI18n();
  const [ready, setReady] = useState(false);
  const [hint, setHint] = useState<'unreadable' | 'nothingRead'>();
  const [read] = useState(() => barcodeReader(Date.now(), previous));
  useEffect(() => void prepareDecoder().then(() => setReady(true), onFailure), [onFailure]);
  useEffect(() => {
    const timer = setTimeout(() => setHint((shown) => shown ?? 'nothingRead'), HINT_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  function scanned({ data }: BarcodeScanningResult): void {
    const reading = read(data, Date.now());
    if (reading === 'unreadable') setHint(reading);
    else if (reading) onNumber(reading.orderNumber);
  }

  return (
    <>
      <View style={styles.viewfinder} testID="viewfinder">
        {ready && (
          <CameraView
            style={styles.camera}
            facing="back"
            barcodeScannerSettings={BARCODES}
            onBarcodeScanned={scanned}
            onMountError={onFailure}
            testID="camera"
          />
        )}
      </View>
      {hint ? (
        <Notice tone="waiting" icon="barcode-outline" text={t(`check.${hint}`)} testID="scan-hint">
          {children}
        </Notice>
      ) : (
        <Note align="center">{t('check.aim')}</Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: PALETTE.card,
  },
  camera: { flex: 1 },
});
