import { mapValues } from 'es-toolkit/object';

/** The values of each URL parameter. The first is the default. */
export const SETTING_VALUES = {
  plan: ['free', 'monthly', 'annual', 'lifetime'],
  billing: ['normal', 'slow', 'unreachable', 'refused', 'cancelled', 'pending'],
  introOffer: ['eligible', 'ineligible'],
  network: ['online', 'offline'],
  location: ['granted', 'denied'],
  geocoder: ['working', 'failing'],
  database: ['working', 'failing'],
  frame: ['visible', 'hidden'],
} as const;

export const DATASET_NAMES = ['empty', 'sample', 'large'] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];

export type SettingName = keyof typeof SETTING_VALUES;

export type Settings = {
  [Name in SettingName]: (typeof SETTING_VALUES)[Name][number];
};

const PLAN_STORAGE_KEY = 'platenote-preview-plan';

function readParameter<Value extends string>(
  name: string,
  values: readonly Value[],
): Value | undefined {
  const text = new URLSearchParams(window.location.search).get(name);
  const value = values.find(candidate => candidate === text);
  if (text !== null && value === undefined) {
    throw new Error(
      `URL parameter ${name} is "${text}", expected one of: ${values.join(', ')}.`,
    );
  }
  return value;
}

export function readDatasetName(): DatasetName | undefined {
  return readParameter('dataset', DATASET_NAMES);
}

export function readSettings(): Settings {
  return mapValues(SETTING_VALUES, (values, name) => {
    const storedValue =
      name === 'plan' ? localStorage.getItem(PLAN_STORAGE_KEY) : null;
    return readParameter(name, values) ?? storedValue ?? values[0];
  }) as Settings;
}

/**
 * Writes `settings` to the URL. It leaves out `dataset` and `plan`, which would
 * undo later edits and purchases on a reload.
 */
export function saveSettings({ plan, ...urlSettings }: Settings): void {
  localStorage.setItem(PLAN_STORAGE_KEY, plan);
  const url = new URL(window.location.href);
  url.search = new URLSearchParams(
    Object.entries(urlSettings).filter(
      ([name, value]) => value !== SETTING_VALUES[name as SettingName][0],
    ),
  ).toString();
  window.history.replaceState(null, '', url);
}

export function createDatasetUrl(name: DatasetName): string {
  const url = new URL(window.location.href);
  url.searchParams.set('dataset', name);
  return url.href;
}
