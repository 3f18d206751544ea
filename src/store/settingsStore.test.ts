import { FakeSettingsStorage } from '../../dev/fakes/FakeSettingsStorage';
import { loadSettings, updateSettings, useSettingsStore } from './settingsStore';

async function loadStoredText(text) {
  const storage = new FakeSettingsStorage();
  await storage.setItem('device-settings', text);
  await loadSettings(storage);
  return storage;
}

test('settings in format 1 open whole', async () => {
  const state = {
    lockEnabled: false,
    fontSize: 18,
    wrapToFit: true,
    notifyWaiting: false,
    pushToken: 'token',
  };

  await loadStoredText(JSON.stringify({ version: 1, state }));

  expect(useSettingsStore.getState()).toEqual(state);
});

test('one invalid value falls back to its default and loses no other', async () => {
  await loadStoredText('{"version":1,"state":{"fontSize":99,"notifyWaiting":false}}');

  expect(useSettingsStore.getState()).toEqual({
    lockEnabled: true,
    fontSize: 14,
    wrapToFit: false,
    notifyWaiting: false,
    pushToken: null,
  });
});

test('a change is stored', async () => {
  const storage = await loadStoredText('{"version":1,"state":{}}');

  updateSettings({ fontSize: 11 });

  expect(JSON.parse(await storage.getItem('device-settings')).state.fontSize).toBe(11);
});
