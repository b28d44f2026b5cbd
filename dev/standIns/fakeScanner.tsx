import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FakePermission } from './fakePermission';
import { plateStyles } from '../../src/components/plate/Plate';
import type { CameraProps, Scanner } from '../../src/services/scanning/Scanner';

export const FRAME_MS = 1500;

/** A camera that "recognises" whatever text is put in its view. */
export class FakeScanner extends FakePermission implements Scanner {
  inView: string[] = [];
  /** Null when the user picks no photo. */
  savedPhoto: string[] | null = null;
  isBroken = false;

  Camera = (props: CameraProps) => <FakeCamera {...props} scanner={this} />;

  async readSavedPhoto() {
    return this.savedPhoto?.map((text) => ({ text })) ?? null;
  }
}

function FakeCamera({
  scanner,
  frame,
  isTorchOn,
  onText,
  onFailure,
}: CameraProps & { scanner: FakeScanner }) {
  const takeFrame = useEffectEvent(() =>
    scanner.isBroken ? onFailure() : onText(scanner.inView.map((text) => ({ text }))),
  );

  useEffect(() => {
    const timer = setInterval(() => takeFrame(), FRAME_MS);
    return () => clearInterval(timer);
  }, []);

  const { top, width, height } = frame;
  return (
    <View
      testID="camera"
      style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? 'silver' : 'slategray' }]}
    >
      {scanner.inView.length > 0 && (
        <View aria-hidden style={[plateStyles.ground, styles.plate, { top, width, height }]}>
          <Text style={[plateStyles.digits, { fontSize: height * 0.55 }]}>{scanner.inView[0]}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'center', alignItems: 'center', paddingEnd: 30, borderRadius: 10 },
});
