import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { CameraDenied } from './CameraDenied';
import { Viewfinder } from './Viewfinder';
import { useServices } from '../../hooks/useAppCore';
import { useAppState } from '../../hooks/useAppState';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useLookupText } from '../../hooks/useLookupText';
import { usePlateScan } from '../../hooks/usePlateScan';
import { ThemeContext } from '../../theme/theme';
import type { ScreenProps } from '../routes';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { device } = useServices();
  const { setText } = useLookupText();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  // iOS stops the camera on the way to the background, and a capture must not start then.
  const isActive = useAppState() === 'active';

  function finish(plate: string) {
    // A second tap or frame can arrive while the screen is on its way out.
    if (!navigation.isFocused()) return;
    device.tick();
    if (route.params.fills === 'form') {
      navigation.popTo('VehicleForm', { scanned: { plate } }, { merge: true });
    } else {
      setText(plate);
      navigation.replace('Report', { plate });
    }
  }

  const scan = usePlateScan(permission === 'granted' && isFocused && isActive, finish);

  if (permission === 'askable' || permission === 'blocked') {
    return <CameraDenied scan={scan} onPlate={finish} />;
  }
  return (
    <ThemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Viewfinder scan={scan} onPlate={finish} />
    </ThemeContext>
  );
}
