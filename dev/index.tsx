import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { App } from '../App';
import { DevPanel } from './DevPanel';
import { devServices } from './devServices';
import { createAppCore } from '../src/store/appCore';

const core = createAppCore(devServices);

/** A browser takes its direction from this attribute, which React Native's types do not list. */
const BROWSER_DIRECTION = { dir: 'rtl' };

function DevApp() {
  return (
    <View {...BROWSER_DIRECTION} style={StyleSheet.absoluteFill}>
      <App services={devServices} core={core} />
      <DevPanel core={core} />
    </View>
  );
}

registerRootComponent(DevApp);
