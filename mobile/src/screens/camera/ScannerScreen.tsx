import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraUnavailable } from './CameraUnavailable';
import { ScannerOverlay } from './ScannerOverlay';
import { TorchButton } from './TorchButton';
import { Button } from '../../components/Button';
import { useApp } from '../../hooks/useApp';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { MediaFooter, MediaHeader, MediaScreen } from '../common/MediaScreen';

/** iOS ignores haptics until its capture session has stopped, and emits no event for that. */
const cameraStopDelayMs = 300;

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const { camera, haptics } = useApp().device;
  const { status, reportFailure, restartCamera } = useCameraStatus();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [scannedCode, setScannedCode] = useState<string>();

  function returnResult(scannerResult: StackRoutes['CaseDetail']['scannerResult']) {
    navigation.popTo('CaseDetail', { caseId: route.params.caseId, scannerResult });
  }

  const completeScan = useEffectEvent((code: string) => {
    void haptics.signalSuccess();
    returnResult({ code });
  });

  useEffect(() => {
    if (scannedCode === undefined || !isFocused) return;
    const timer = setTimeout(() => completeScan(scannedCode), cameraStopDelayMs);
    return () => clearTimeout(timer);
  }, [scannedCode, isFocused]);

  const manualEntryProps = {
    label: t('camera.scanner.enterManually'),
    onPress: () => returnResult('manualEntry'),
  };

  if (status !== 'checking' && status !== 'available') {
    return (
      <CameraUnavailable purpose="scanner" status={status} onRetry={restartCamera}>
        <Button variant="outline" {...manualEntryProps} />
      </CameraUnavailable>
    );
  }

  const isScanned = scannedCode !== undefined;
  return (
    <MediaScreen>
      {status === 'available' && isFocused && !isScanned && (
        <camera.Viewfinder
          isTorchOn={isTorchOn}
          onError={reportFailure}
          // The camera reports a barcode for every frame until it unmounts.
          onBarcodeScanned={(code) => setScannedCode((firstCode) => firstCode ?? code)}
        />
      )}
      <ScannerOverlay
        isScanned={isScanned}
        header={
          <MediaHeader title={t('camera.scanner.title')}>
            <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          </MediaHeader>
        }
        footer={
          <MediaFooter>
            <Button variant="tonal" icon="keyboard" {...manualEntryProps} />
          </MediaFooter>
        }
      />
    </MediaScreen>
  );
}
