import { useEffect, useState, type ReactElement } from 'react';
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { DeviceControls } from './DeviceControls';
import {
  applySettings,
  readSettings,
  SCREEN_SIZES,
  SETTING_LABELS,
  SETTING_VALUES,
  writeSetting,
  type SettingName,
} from './previewSettings';

const SETTING_NAMES = Object.keys(SETTING_VALUES) as SettingName[];

export function PreviewPage(): ReactElement {
  const [settings, setSettings] = useState(readSettings);
  const [device, setDevice] = useState<FakeDeviceServices | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    window.configureDevice = newDevice => {
      applySettings(newDevice, readSettings());
      setDevice(newDevice);
    };
  }, []);

  function changeSetting(name: SettingName, value: string): void {
    writeSetting(name, value);
    setSettings(readSettings());
    if (device) {
      applySettings(device, readSettings());
    }
  }

  return (
    <main>
      <iframe
        // The app reads the language and the device class once, at launch.
        key={`${launchCount} ${settings.language} ${settings.size === 'Tablet'}`}
        title="Phone"
        src="/phone.html"
        style={{ ...SCREEN_SIZES[settings.size], colorScheme: settings.theme }}
      />
      <aside>
        <h1>Device controls</h1>
        {SETTING_NAMES.map(name => (
          <label key={name}>
            {SETTING_LABELS[name]}
            <select
              value={settings[name]}
              onChange={event => changeSetting(name, event.target.value)}
            >
              {SETTING_VALUES[name].map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => setLaunchCount(launchCount + 1)}>Restart the app</button>
        {device && <DeviceControls device={device} />}
      </aside>
    </main>
  );
}
