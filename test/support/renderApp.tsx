import { render, screen, waitFor } from '@testing-library/react-native';
import { AlertHost } from '../../dev/standIns/AlertHost';
import type { FakeBillingMode } from '../../dev/standIns/billing';
import {
  createStandIns,
  type StandInOptions,
  type StandIns,
} from '../../dev/standIns/createStandIns';
import { App } from '../../src/App';
import type { Plan } from '../../src/domain/plans';
import type { Services } from '../../src/services';
import {
  createTestDatabase,
  type TestDatabase,
  type TestDatabaseOptions,
} from './createTestDatabase';
import { MapViewStub } from './MapViewStub';

export interface RenderAppOptions extends TestDatabaseOptions, StandInOptions {
  /** What the store account owns. Defaults to `free`. */
  plan?: Plan | 'free';
  billingMode?: FakeBillingMode;
  /** A prepared database, instead of `log`, `visitsEverCreated` and `bytes`. */
  database?: TestDatabase;
  /** Replaces stand-ins. To change one method, use `jest.spyOn` on the returned stand-in. */
  services?: Partial<Services>;
}

export interface RenderedApp extends StandIns {
  database: TestDatabase;
  /** Unmounts the app, and renders it again with the same database file and stand-ins. */
  restartApp(): Promise<void>;
  /** Resolves once the app has stopped running statements and has rendered their results. */
  waitForIdle(): Promise<void>;
}

const IDLE_POLL_COUNT = 4;
const IDLE_POLL_INTERVAL_MS = 5;

function waitForIdleDatabase({ statements }: TestDatabase): Promise<void> {
  const statementCounts: number[] = [];
  return waitFor(
    () => {
      statementCounts.push(statements.length);
      if (statementCounts.at(-IDLE_POLL_COUNT) !== statements.length) {
        throw new Error(`The app is still running SQL: ${statements.at(-1)}`);
      }
    },
    { interval: IDLE_POLL_INTERVAL_MS },
  );
}

/** Renders the whole app over real SQLite, and resolves once its first screen has loaded. */
export async function renderApp({
  plan = 'free',
  billingMode = 'normal',
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const database = options.database ?? (await createTestDatabase(options));
  const standIns = createStandIns({
    ...options,
    billing: {
      plan: plan === 'free' ? null : plan,
      mode: billingMode,
      ...options.billing,
    },
  });
  const services: Services = {
    ...standIns,
    database,
    MapView: MapViewStub,
    ...options.services,
  };

  function waitForIdle() {
    return waitForIdleDatabase(database);
  }

  function launchApp() {
    render(
      <AlertHost alerts={standIns.alerts}>
        <App services={services} />
      </AlertHost>,
    );
    return waitForIdle();
  }

  function restartApp() {
    screen.unmount();
    standIns.alerts.queue.setValue([]);
    return launchApp();
  }

  await launchApp();
  return { ...standIns, database, restartApp, waitForIdle };
}
