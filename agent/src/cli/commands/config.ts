import { readSettings, type Settings, settingsSchema, writeSettings } from '../../account/settings';
import { getAgentPaths } from '../../platform/agentPaths';
import { requestIfRunning } from '../daemonClient';
import { createUsageError } from '../exitCode';

const SETTING_NAMES = settingsSchema.keyof().options;

/** `keep-awake` and `KEEP_AWAKE` both name `keepAwake`. */
function findSettingName(typedName: string): keyof Settings {
  const plainName = typedName.replace(/[-_\s]/g, '').toLowerCase();
  const name = SETTING_NAMES.find(name => name.toLowerCase() === plainName);
  if (!name) {
    throw createUsageError(
      `There is no setting "${typedName}". The settings are ${SETTING_NAMES.join(' and ')}.`,
    );
  }
  return name;
}

async function changeSetting(name: keyof Settings, value: string): Promise<void> {
  const paths = getAgentPaths();
  const result = settingsSchema.safeParse({ ...readSettings(paths), [name]: value });
  if (!result.success) {
    throw createUsageError(`${name} cannot be "${value}": ${result.error.issues[0]?.message}.`);
  }
  writeSettings(paths, result.data);
  await requestIfRunning({ type: 'reload_settings' });
}

export async function configureSettings(
  typedName: string | undefined,
  value: string | undefined,
  { json }: { json?: boolean },
): Promise<void> {
  const name = typedName === undefined ? undefined : findSettingName(typedName);
  if (name && value !== undefined) {
    await changeSetting(name, value);
  }
  const entries = Object.entries(readSettings(getAgentPaths())).filter(
    ([key]) => !name || key === name,
  );
  console.log(
    json
      ? JSON.stringify(Object.fromEntries(entries), null, 2)
      : entries.map(entry => entry.join(' = ')).join('\n'),
  );
}
