import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { Icon } from '../../src/components/Icon';
import { ThemeProvider } from '../../src/contexts/ThemeContext';

/** Draws a status bar and a home indicator in the frame's safe-area insets. */
export function SystemBars({ isOffline }: { isOffline: boolean }) {
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span className="status-time" />
        <span className="camera-cutout" />
        <span className="status-icons">
          <ThemeProvider>
            <Icon icon={isOffline ? faPlane : faWifi} size={16} color="text" />
            <Icon icon={faBatteryFull} size={22} color="text" />
          </ThemeProvider>
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
