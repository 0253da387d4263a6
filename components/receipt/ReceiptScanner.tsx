// The Scan tab: the camera, or why it is not there.
import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readOrderNumber } from '../../domain/orders/orderNumber';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useI18n } from '../../hooks/useI18n';
import { prepareDecoder } from '../../services/barcodeDecoder';
import { RADIUS, PALETTE } from '../../theme/tokens';
import { Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { EmptyState, Spinner } from '../common/messages';

/** No operator publishes its barcode's format. `itf14` reads ITF of any length. */
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['itf14', 'code128', 'pdf417', 'datamatrix', 'qr'],
};

function Viewfinder({
  onCode,
  onFailure,
}: {
  onCode: (text: string) => void;
  onFailure: () => void;
}): ReactElement {
  const [ready, setReady] = useState(false);
  // The camera reports a code on every frame.
  const latched = useRef(false);
  useEffect(() => void prepareDecoder().then(() => setReady(true), onFailure), [onFailure]);

  function scanned({ data }: BarcodeScanningResult): void {
    if (!latched.current) onCode(data);
    latched.current = true;
  }

  return (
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
  );
}

export interface ReceiptScannerProps {
  onNumber: (orderNumber: string) => void;
  onEnterNumber: () => void;
}

export function ReceiptScanner({ onNumber, onEnterNumber }: ReceiptScannerProps): ReactElement {
  const { t } = useI18n();
  const inView = useIsFocused();
  const { status, request, openSettings } = useCameraAccess();
  const [trouble, setTrouble] = useState<'unreadable' | 'cameraFailed'>();
  const fail = useCallback(() => setTrouble('cameraFailed'), []);
  const enterNumber = (
    <AppButton
      kind="main"
      label={t('check.enter')}
      onPress={onEnterNumber}
      testID="enter-manually"
    />
  );

  function take(text: string): void {
    const orderNumber = readOrderNumber(text);
    if (orderNumber) onNumber(orderNumber);
    else setTrouble('unreadable');
  }

  if (!status) return <Spinner />;
  if (status === 'undetermined') {
    return (
      <EmptyState icon="barcode-outline" title={t('check.scanTitle')} text={t('check.cameraAsk')}>
        <AppButton
          kind="main"
          label={t('check.allowCamera')}
          onPress={request}
          testID="allow-camera"
        />
      </EmptyState>
    );
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('check.cameraDeniedTitle')}
        text={t('check.cameraDenied')}
        testID="camera-denied"
      >
        {enterNumber}
        <AppButton label={t('common.openSettings')} onPress={openSettings} />
      </EmptyState>
    );
  }
  if (trouble) {
    return (
      <EmptyState icon="alert-circle-outline" title={t(`check.${trouble}`)}>
        {enterNumber}
        <AppButton label={t('check.scanAgain')} onPress={() => setTrouble(undefined)} />
      </EmptyState>
    );
  }
  return (
    <>
      {inView && <Viewfinder onCode={take} onFailure={fail} />}
      <Note align="center">{t('check.aim')}</Note>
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
