import packageJson from '../../package.json';
import type { Services } from '../../src/services';
import type { TextFile } from '../../src/services/file.service';
import { createFakeAlerts } from './alerts';
import { createFakeBilling, type FakeBillingOptions } from './billing';
import { Blur } from './Blur';
import { DatePicker } from './DatePicker';
import { createFakeFiles, type FakeFilesOptions } from './files';
import { createFakeGeocoder, type GeocoderResponse } from './geocoder';
import { createFakeHaptics } from './haptics';
import { createFakeLocation, type LocationResponse } from './location';
import { createFakeNetwork } from './network';
import { createFakePrinting } from './printing';
import { ScoreSlider } from './ScoreSlider';
import { createFakeSharing } from './sharing';

export interface StandInOptions extends FakeFilesOptions {
  billing?: FakeBillingOptions;
  /** The store and the geocoder follow the network's state. */
  isOffline?: boolean;
  location?: LocationResponse;
  geocoder?: GeocoderResponse;
  onPrintFile?: (file: TextFile) => void;
  onShareFile?: (file: TextFile) => void;
}

export type StandIns = ReturnType<typeof createStandIns>;

/** Returns the services that the preview and the tests have in common. */
export function createStandIns({
  isOffline = false,
  ...options
}: StandInOptions) {
  const network = createFakeNetwork(isOffline);
  const billing = createFakeBilling({ isOffline, ...options.billing });
  const files = createFakeFiles(options);
  network.addOfflineListener(value => billing.setState({ isOffline: value }));
  return {
    appVersion: packageJson.version,
    alerts: createFakeAlerts(),
    billing,
    files,
    geocoder: createFakeGeocoder(network, options.geocoder),
    haptics: createFakeHaptics(),
    location: createFakeLocation(options.location),
    network,
    printing: createFakePrinting(files, options.onPrintFile),
    sharing: createFakeSharing(files, options.onShareFile),
    Blur,
    DatePicker,
    ScoreSlider,
  } satisfies Omit<Services, 'database' | 'MapView'>;
}
