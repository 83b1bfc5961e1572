import { createLog, type PlaceOutline } from './logBuilders';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';
import { openTab, pressButton } from './userActions';

/** Opens Insights, as a Lifetime owner unless `options` set another plan. */
export async function renderInsights(
  places: PlaceOutline[],
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderApp({
    plan: 'lifetime',
    log: createLog(places),
    ...options,
  });
  await openTab('Insights');
  await app.waitForIdle();
  return app;
}

export async function renderYearExport(
  places: PlaceOutline[],
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderInsights(places, options);
  await pressButton('Export year');
  await app.waitForIdle();
  return app;
}

/** Presses "Export PDF", and resolves to the HTML of the shared document. */
export async function exportDocument(app: RenderedApp): Promise<string> {
  await pressButton('Export PDF');
  await app.waitForIdle();
  expect(app.sharing.sharedFiles).toHaveLength(1);
  return app.sharing.sharedFiles[0]!.text;
}
