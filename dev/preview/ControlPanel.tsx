import type { CSSProperties, ReactElement } from 'react';

import type { FakeDevice } from '../standIns';
import { BIOMETRIC_SCENARIOS, type BiometricScenario } from '../standIns/biometrics';
import { LOCATION_SCENARIOS, type LocationScenario } from '../standIns/location';
import { NotificationTray } from './NotificationTray';

const BACKGROUND_DURATION_MS = 5 * 60_000;

function returnFromBackground({ appState, clock }: FakeDevice): void {
  appState.setState('background');
  clock.advance(BACKGROUND_DURATION_MS);
  appState.setState('active');
}

/** Controls what the fake phone reports. */
export function ControlPanel({ device }: { device: FakeDevice }): ReactElement {
  return (
    <details style={PANEL_STYLE}>
      <summary style={{ cursor: 'pointer' }}>Device</summary>
      <div style={{ display: 'grid', gap: 10, padding: '10px 0' }}>
        <label>
          <input
            type="checkbox"
            defaultChecked={!device.network.isConnected()}
            onChange={(event) => device.network.setConnected(!event.target.checked)}
          />{' '}
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={device.mediaPicker.isCameraAllowed()}
            onChange={(event) => device.mediaPicker.setCameraAllowed(event.target.checked)}
          />{' '}
          Camera allowed
        </label>
        <label>
          Location{' '}
          <select
            defaultValue={device.location.getScenario()}
            onChange={(event) =>
              device.location.setScenario(event.target.value as LocationScenario)
            }
          >
            {LOCATION_SCENARIOS.map((scenario) => (
              <option key={scenario}>{scenario}</option>
            ))}
          </select>
        </label>
        <label>
          Biometrics{' '}
          <select
            defaultValue={device.biometrics.getScenario()}
            onChange={(event) =>
              device.biometrics.setScenario(event.target.value as BiometricScenario)
            }
          >
            {BIOMETRIC_SCENARIOS.map((scenario) => (
              <option key={scenario}>{scenario}</option>
            ))}
          </select>
        </label>
        <button onClick={() => returnFromBackground(device)}>Return after 5 minutes</button>
        <NotificationTray push={device.push} />
      </div>
    </details>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  right: 0,
  zIndex: 1,
  padding: '2px 10px',
  borderBottomLeftRadius: 8,
  background: '#333',
  color: '#fff',
  font: '12px system-ui',
};
