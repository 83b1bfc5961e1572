import type { ComponentType } from 'react';
import type { AlertService } from './alert.service';
import type { BillingService } from './billing.service';
import type {
  BlurProps,
  DatePickerProps,
  ScoreSliderProps,
} from './controls.service';
import type { DatabaseService } from './database.service';
import type { FileService } from './file.service';
import type { Geocoder } from './geocoder.service';
import type { HapticsService } from './haptics.service';
import type { LocationService } from './location.service';
import type { MapViewProps } from './map.service';
import type { NetworkService } from './network.service';
import type { PrintService } from './print.service';
import type { ShareService } from './share.service';

/** Everything that needs a phone. The entry point passes it to `<App>`. */
export interface Services {
  appVersion: string;
  alerts: AlertService;
  billing: BillingService;
  database: DatabaseService;
  files: FileService;
  geocoder: Geocoder;
  haptics: HapticsService;
  location: LocationService;
  network: NetworkService;
  printing: PrintService;
  sharing: ShareService;
  Blur: ComponentType<BlurProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  ScoreSlider: ComponentType<ScoreSliderProps>;
}
