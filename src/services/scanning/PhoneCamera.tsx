import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { readCameraFrame } from './recognition';
import { startScanLoop } from './scanLoop';
import type { CameraProps } from './Scanner';

export function PhoneCamera({ view, frame, isTorchOn, onText, onFailure }: CameraProps) {
  const camera = useRef<CameraView>(null);
  // Android can say "ready" more than once. As state, that still starts one loop.
  const [isReady, setIsReady] = useState(false);

  const readFrame = useEffectEvent(async () =>
    camera.current ? readCameraFrame(camera.current, frame, view) : [],
  );
  const reportText = useEffectEvent(onText);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isReady) return;
    return startScanLoop(() => readFrame(), {
      onText: (lines) => reportText(lines),
      onFailure: () => reportFailure(),
    });
  }, [isReady]);

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      pictureSize="1920x1080"
      enableTorch={isTorchOn}
      onCameraReady={() => setIsReady(true)}
      onMountError={onFailure}
    />
  );
}
