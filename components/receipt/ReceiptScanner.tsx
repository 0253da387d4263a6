// The Scan tab: the camera, or why it is not there.
import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readOrderNumber } from '../../domain/orderNumber';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useWording } from '../../hooks/useWording';
import { prepareDecoder } from '../../services/barcodeDecoder';
import { CORNER, INK } from '../../theme/tokens';
import { Action } from '../common/buttons';
import { BlankState, Busy } from '../common/messages';
import { Note } from '../common/Txt';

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
  const { t } = useWording();
  const inView = useIsFocused();
  const { status, request, openSettings } = useCameraAccess();
  const [trouble, setTrouble] = useState<'unreadable' | 'cameraFailed'>();
  const fail = useCallback(() => setTrouble('cameraFailed'), []);
  const enterNumber = (
    <Action kind="main" label={t('check.enter')} onPress={onEnterNumber} testID="enter-manually" />
  );

  function take(text: string): void {
    const orderNumber = readOrderNumber(text);
    if (orderNumber) onNumber(orderNumber);
    else setTrouble('unreadable');
  }

  if (!status) return <Busy />;
  if (status === 'undetermined') {
    return (
      <BlankState icon="barcode-outline" title={t('check.scanTitle')} text={t('check.cameraAsk')}>
        <Action
          kind="main"
          label={t('check.allowCamera')}
          onPress={request}
          testID="allow-camera"
        />
      </BlankState>
    );
  }
  if (status === 'denied') {
    return (
      <BlankState
        icon="videocam-off-outline"
        title={t('check.cameraDeniedTitle')}
        text={t('check.cameraDenied')}
        testID="camera-denied"
      >
        {enterNumber}
        <Action label={t('common.openSettings')} onPress={openSettings} />
      </BlankState>
    );
  }
  if (trouble) {
    return (
      <BlankState icon="alert-circle-outline" title={t(`check.${trouble}`)}>
        {enterNumber}
        <Action label={t('check.scanAgain')} onPress={() => setTrouble(undefined)} />
      </BlankState>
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
    borderRadius: CORNER.card,
    overflow: 'hidden',
    backgroundColor: INK.card,
  },
  camera: { flex: 1 },
});
