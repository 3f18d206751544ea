import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../stack/SetupError';

export interface DevSecrets {
  jwtSecret: string;
  email: string;
  password: string;
}

/** The test login opens a shell on this computer, so each checkout generates its own password. */
export function loadOrCreateSecrets(stateDirectory: string): DevSecrets {
  const path = join(stateDirectory, 'secrets.json');
  if (!existsSync(path)) {
    const secrets: DevSecrets = {
      jwtSecret: randomBytes(32).toString('hex'),
      email: 'dev@example.com',
      password: randomBytes(8).toString('hex'),
    };
    mkdirSync(stateDirectory, { recursive: true, mode: 0o700 });
    writeFileSync(path, JSON.stringify(secrets, null, 2), { mode: 0o600 });
  }
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch {
    throw new SetupError(`${path} is unreadable: delete it to generate new secrets`);
  }
}
