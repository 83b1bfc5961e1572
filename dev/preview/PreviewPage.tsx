import { mapKeys } from 'es-toolkit/object';
import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { PALETTES } from '../../src/constants/theme.constants';
import { AlertHost } from '../standIns/AlertHost';
import { useObservable } from '../standIns/observable';
import { ControlPanel } from './ControlPanel';
import type { Preview } from './createPreview';
import { DocumentViewer } from './DocumentViewer';
import { SystemBars } from './SystemBars';
import './phoneFrame.css';

const MAX_UNFRAMED_WIDTH = 500;
const FRAME_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Exposes the app's palette to the style sheets, as `--accent` and so on. */
function usePaletteVariables(): Record<string, string> {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return mapKeys(palette, (_, name) => `--${name}`);
}

export function PreviewPage({ preview }: { preview: Preview }) {
  const { services, openDocument } = preview;
  const settings = useObservable(preview.settings);
  const file = useObservable(openDocument);
  const { width } = useWindowDimensions();
  const hasFrame = width > MAX_UNFRAMED_WIDTH && settings.frame === 'visible';
  const app = useMemo(() => <App services={services} />, [services]);

  return (
    <div className="page" data-framed={hasFrame} style={usePaletteVariables()}>
      <main className="phone">
        <SafeAreaInsetsContext value={hasFrame ? FRAME_INSETS : NO_INSETS}>
          {/* The database is opened once, so a change of its setting restarts the app. */}
          <AlertHost key={settings.database} alerts={services.alerts}>
            {app}
          </AlertHost>
        </SafeAreaInsetsContext>
        {hasFrame && <SystemBars isOffline={settings.network === 'offline'} />}
      </main>
      {hasFrame && <ControlPanel preview={preview} />}
      {file && (
        <DocumentViewer
          file={file}
          onClose={() => openDocument.setValue(null)}
        />
      )}
    </div>
  );
}
