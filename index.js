// uuid needs the global `crypto` that this import installs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { nativeServices } from './src/services/native';

function NativeApp() {
  return <App services={nativeServices} />;
}

registerRootComponent(NativeApp);
