import { FONTS } from '../../src/constants/theme.constants';
import type { Log } from '../../src/domain/types';
import type { Services } from '../../src/services';
import type { DatabaseService } from '../../src/services/database.service';
import type { TextFile } from '../../src/services/file.service';
import { createSampleLog } from '../datasets/createSampleLog';
import { generateLog } from '../datasets/generateLog';
import { EMPTY_LOG } from '../datasets/seedDatabase';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { DEFAULT_GEOCODER_RESULT } from '../standIns/geocoder';
import { DEFAULT_POSITION } from '../standIns/location';
import { PreviewMapView } from '../standIns/map/PreviewMapView';
import { createObservable, type Observable } from '../standIns/observable';
import { PDF_MIME_TYPE } from '../standIns/printing';
import { downloadFile, pickBrowserFile } from './browserFiles';
import {
  readDatasetName,
  readSettings,
  saveSettings,
  type DatasetName,
  type Settings,
} from './settings';
import { installLog, loadStoredDatabase } from './storedDatabase';

export interface Preview {
  services: Services & StandIns;
  settings: Observable<Settings>;
  /** The document that is being printed or shared. */
  openDocument: Observable<TextFile | null>;
  changeSettings(changes: Partial<Settings>): void;
}

const DATASETS: Record<DatasetName, () => Log> = {
  empty: () => EMPTY_LOG,
  sample: createSampleLog,
  large: () => generateLog({ visitCount: 20_000, seed: 1 }),
};

const FONT_FAMILIES = Object.values(FONTS);

function applySettings(standIns: StandIns, settings: Settings): void {
  const { billing, network, location, geocoder } = standIns;
  const plan = settings.plan === 'free' ? null : settings.plan;
  billing.setState({
    mode: settings.billing,
    isIntroOfferEligible: settings.introOffer === 'eligible',
  });
  if (plan !== billing.getState().plan) {
    billing.setPlan(plan);
  }
  network.setIsOffline(settings.network === 'offline');
  location.setResponse(
    settings.location === 'denied' ? 'denied' : DEFAULT_POSITION,
  );
  geocoder.setResponse(
    settings.geocoder === 'failing' ? 'failing' : DEFAULT_GEOCODER_RESULT,
  );
}

/** Stands in for the system's subscription page. */
async function showSubscriptionPage({ alerts, billing }: StandIns) {
  const actionId = await alerts.showAlert({
    title: 'Store subscriptions',
    message: 'On a phone, this is the store’s own page.',
    actions: [
      { id: 'end', label: 'End subscription now', isDestructive: true },
    ],
    dismissLabel: 'Done',
  });
  if (actionId === 'end') {
    const { plan } = billing.getState();
    billing.setState({ plan: plan === 'lifetime' ? plan : null });
  }
}

async function prepareDatabase(
  settings: Observable<Settings>,
): Promise<DatabaseService> {
  const datasetName = readDatasetName();
  if (datasetName) {
    await installLog(DATASETS[datasetName]());
  }
  const storedDatabase = await loadStoredDatabase();
  return {
    async openConnection() {
      if (settings.getValue().database === 'failing') {
        throw new Error('Cannot open the database: database is "failing"');
      }
      return storedDatabase.openConnection();
    },
  };
}

/** Applies the URL parameters, and builds the services for the browser. */
export async function createPreview(): Promise<Preview> {
  const settings = createObservable(readSettings());
  const openDocument = createObservable<TextFile | null>(null);
  const [database] = await Promise.all([
    prepareDatabase(settings),
    // A phone has its fonts before the first layout.
    ...FONT_FAMILIES.map(family => document.fonts.load(`1em ${family}`)),
  ]);

  const standIns: StandIns = createStandIns({
    billing: {
      onPlanChange: plan => changeSettings({ plan: plan ?? 'free' }),
      onOpenManage: () => showSubscriptionPage(standIns),
    },
    onPickFile: pickBrowserFile,
    onSaveFile: downloadFile,
    onPrintFile: openDocument.setValue,
    onShareFile: file =>
      file.mimeType === PDF_MIME_TYPE
        ? openDocument.setValue(file)
        : downloadFile(file),
  });

  function changeSettings(changes: Partial<Settings>) {
    settings.setValue({ ...settings.getValue(), ...changes });
    saveSettings(settings.getValue());
    applySettings(standIns, settings.getValue());
  }

  changeSettings(settings.getValue());
  return {
    services: { ...standIns, database, MapView: PreviewMapView },
    settings,
    openDocument,
    changeSettings,
  };
}
