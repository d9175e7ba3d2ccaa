import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { drawCameraScene, sceneSize } from './cameraScene';
import { deviceStateKeys } from './deviceState';
import { systemClassName } from './pageStyles';
import type { ViewfinderProps } from '../../mobile/src/services/device/camera';

/** Gives a photo of 1800 × 2400, so that the app has to scale it down. */
const photoScale = 3;

/** A real camera reports one barcode in several consecutive frames. */
const framesPerScan = 3;

/** Shows a field above the app. Returns a function that removes it. */
function showBarcodeInput(onSubmit: (code: string) => void): () => void {
  const input = document.createElement('input');
  input.className = systemClassName;
  input.placeholder = 'Type a barcode, then Enter';
  input.onkeydown = ({ key }) => {
    if (key !== 'Enter' || input.value === '') return;
    onSubmit(input.value);
    input.value = '';
  };
  document.body.append(input);
  return () => input.remove();
}

export function Viewfinder({
  ref,
  isTorchOn,
  onReady,
  onError,
  onBarcodeScanned,
}: ViewfinderProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [photoCount, setPhotoCount] = useState(0);
  const isScanning = onBarcodeScanned !== undefined;

  const reportStartup = useEffectEvent(() => {
    if (localStorage.getItem(deviceStateKeys.cameraFailure) === 'true') onError();
    else onReady?.();
  });

  const reportBarcode = useEffectEvent((code: string) => {
    for (let frame = 0; frame < framesPerScan; frame += 1) onBarcodeScanned?.(code);
  });

  useEffect(() => reportStartup(), []);

  useEffect(() => {
    if (isScanning) return showBarcodeInput((code) => reportBarcode(code));
  }, [isScanning]);

  useEffect(() => {
    canvasRef.current?.getContext('2d')?.drawImage(drawCameraScene(photoCount, 1), 0, 0);
  }, [photoCount]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const scene = drawCameraScene(photoCount, photoScale);
      setPhotoCount(photoCount + 1);
      return URL.createObjectURL(await scene.convertToBlob({ type: 'image/jpeg' }));
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      {...sceneSize}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.3)' : undefined,
      }}
    />
  );
}
