import { capitalize } from 'es-toolkit/string';
import { useObservable } from '../standIns/observable';
import './controlPanel.css';
import type { Preview } from './createPreview';
import faviconUrl from './favicon.svg';
import {
  createDatasetUrl,
  DATASET_NAMES,
  SETTING_VALUES,
  type SettingName,
} from './settings';

export function ControlPanel({ preview }: { preview: Preview }) {
  const settings = useObservable(preview.settings);

  function renderSetting(name: SettingName, label: string) {
    return (
      <label className="panel-row">
        {label}
        <select
          value={settings[name]}
          onChange={event =>
            preview.changeSettings({ [name]: event.target.value })
          }
        >
          {SETTING_VALUES[name].map(value => (
            <option key={value} value={value}>
              {capitalize(value)}
            </option>
          ))}
        </select>
      </label>
    );
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <img src={faviconUrl} alt="" width={32} height={32} />
        <h1>Platenote preview</h1>
      </header>
      <p>
        The real app, with stand-ins for the store, the map and the phone. Your
        log stays in this browser.
      </p>

      <h2>Replace the log with</h2>
      <div className="panel-buttons">
        {DATASET_NAMES.map(name => (
          <a key={name} href={createDatasetUrl(name)}>
            {capitalize(name)}
          </a>
        ))}
      </div>

      <h2>Store</h2>
      <div className="panel-card">
        {renderSetting('plan', 'Account owns')}
        {renderSetting('billing', 'Store response')}
        {renderSetting('introOffer', 'Introductory offer')}
      </div>
      {settings.billing === 'pending' && (
        <div className="panel-buttons">
          <button
            type="button"
            onClick={preview.services.billing.approvePendingPurchase}
          >
            Approve pending purchase
          </button>
        </div>
      )}

      <h2>Phone</h2>
      <div className="panel-card">
        {renderSetting('network', 'Network')}
        {renderSetting('location', 'Location permission')}
        {renderSetting('geocoder', 'Geocoder')}
        {renderSetting('database', 'Database')}
      </div>
    </aside>
  );
}
