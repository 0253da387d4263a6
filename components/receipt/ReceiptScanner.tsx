// The Scan tab: the camera, or why it is not there.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useI18n } from '../../hooks/useI18n';
import { AppButton, type AppButtonProps } from '../common/buttons';
import { EmptyState, Spinner } from '../common/messages';
import { Viewfinder } from './Viewfinder';

export interface ReceiptScannerProps {
  onNumber: (orderNumber: string) => void;
  onEnterNumber: () => void;
}

export function ReceiptScanner({
  onNumber,
  onEnterNumber,
}: ReceiptScannerProps): ReactElement | null {
  const { t } = useI18n();
  const inView = useIsFocused();
  const { status, canAsk, request, openSettings } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const [previous, setPrevious] = useState<string>();
  const fail = useCallback(() => setFailed(true), []);
  const enterNumber = (kind?: AppButtonProps['kind']): ReactElement => (
    <AppButton
      kind={kind}
      label={t('check.enter')}
      onPress={onEnterNumber}
      testID="enter-manually"
    />
  );
  const allowCamera = (
    <AppButton kind="main" label={t('check.allowCamera')} onPress={request} testID="allow-camera" />
  );

  function take(orderNumber: string): void {
    setPrevious(orderNumber);
    onNumber(orderNumber);
  }

  if (!status) return <Spinner />;
  if (status === 'undetermined') {
    return (
      <EmptyState icon="barcode-outline" title={t('check.scanTitle')} text={t('check.cameraAsk')}>
        {allowCamera}
      </EmptyState>
    );
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('check.cameraDeniedTitle')}
        text={t(canAsk ? 'check.cameraAsk' : 'check.cameraDenied')}
        testID="camera-denied"
      >
        {canAsk && allowCamera}
        {enterNumber(canAsk ? undefined : 'main')}
        <AppButton
          label={t('common.openSettings')}
          onPress={openSettings}
          testID="camera-settings"
        />
      </EmptyState>
    );
  }
  if (failed) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('check.cameraFailed')}>
        {enterNumber('main')}
        <AppButton label={t('check.scanAgain')} onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  if (!inView) return null;
  return (
    <Viewfinder previous={previous} onNumber={take} onFailure={fail}>
      {enterNumber('link')}
    </Viewfinder>
  );
}
