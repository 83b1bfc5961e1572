import { version } from '../../../package.json';
import type { Services } from '..';
import { alertService } from './alerts';
import { billingService } from './billing';
import { Blur } from './Blur';
import { databaseService } from './database';
import { DatePicker } from './DatePicker';
import { fileService } from './files';
import { geocoder } from './geocoder';
import { hapticsService } from './haptics';
import { locationService } from './location';
import { MapView } from './MapView';
import { networkService } from './network';
import { printService } from './printing';
import { ScoreSlider } from './ScoreSlider';
import { shareService } from './sharing';

export const nativeServices: Services = {
  appVersion: version,
  alerts: alertService,
  billing: billingService,
  database: databaseService,
  files: fileService,
  geocoder,
  haptics: hapticsService,
  location: locationService,
  network: networkService,
  printing: printService,
  sharing: shareService,
  Blur,
  DatePicker,
  MapView,
  ScoreSlider,
};
