import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { ChoosePhotoButton } from './ChoosePhotoButton';
import { PlateFrame } from './PlateFrame';
import { ScanHeader } from './ScanHeader';
import { ScanStatus } from './ScanStatus';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { plateFrameIn } from '../../domain/scan/geometry';
import { useServices } from '../../hooks/useAppCore';
import type { PlateScan } from '../../hooks/usePlateScan';
import { BRAND, PALETTES } from '../../theme/colors';
import { SPACE } from '../../theme/tokens';

interface ViewfinderProps {
  scan: PlateScan;
  onPlate(plate: string): void;
}

export function Viewfinder({ scan, onPlate }: ViewfinderProps) {
  const { t } = useTranslation();
  const { Camera } = useServices().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The screen has no header, so it is as large as the app's root view.
  const view = useSafeAreaFrame();
  const frame = plateFrameIn(view);

  return (
    <View style={styles.screen}>
      {scan.isCameraOn && (
        <Camera
          view={view}
          frame={frame}
          isTorchOn={isTorchOn}
          onText={scan.readFrame}
          onFailure={scan.reportCameraFailure}
        />
      )}
      <PlateFrame view={view} frame={frame} />

      <SafeAreaView edges={['top']}>
        <ScanHeader>
          {scan.isCameraOn && (
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              icon="bolt"
              label={t('scan.torch')}
              color={isTorchOn ? BRAND.onAmber : BRAND.onHero}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={{ backgroundColor: isTorchOn ? BRAND.amber : BRAND.heroButton }}
            />
          )}
        </ScanHeader>
      </SafeAreaView>

      <SafeAreaView
        edges={['bottom']}
        style={[styles.underFrame, { top: frame.top + frame.height }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.controls}>
          <ScanStatus scan={scan} onPlate={onPlate} />
          <Row wrap>
            {!scan.isLive && scan.phase !== 'readingPhoto' && (
              <Button grow icon="camera" label={t('scan.resume')} onPress={scan.resume} />
            )}
            <ChoosePhotoButton onPress={scan.choosePhoto} />
          </Row>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.card },
  underFrame: { position: 'absolute', bottom: 0, width: '100%' },
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.md, padding: SPACE.lg },
});
