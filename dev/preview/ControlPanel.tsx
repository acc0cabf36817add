import type { CSSProperties, ReactElement } from 'react';

import type { FakeDevice } from '../standIns';
import { LOCATION_SCENARIOS, type LocationScenario } from '../standIns/location';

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
