// Exports the relay's OpenAPI document and generates the TypeScript types and zod schemas from it.
// With --check it writes nothing, and fails if a committed file is stale.
import { createClient } from '@hey-api/openapi-ts';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'protocol/src/generated';
const GENERATED_FILE_NAMES = ['types.gen.ts', 'zod.gen.ts'];

/** Returns the contents of each generated file, by its path. */
async function generateFiles(): Promise<Map<string, string>> {
  const openApiText = execFileSync('poetry', ['-C', 'server', 'run', 'roamtab-relay', 'openapi'], {
    encoding: 'utf8',
  });
  const document = JSON.parse(openApiText);
  // Every member has a literal `type`; a discriminator would wrap each in a needless intersection.
  for (const schema of Object.values<{ discriminator?: unknown }>(document.components.schemas)) {
    delete schema.discriminator;
  }
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'roamtab-generate-'));
  try {
    await createClient({
      input: document,
      output: temporaryDirectory,
      plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
      logs: { file: false, level: 'silent' },
    });
    const generatedFiles = GENERATED_FILE_NAMES.map((name): [string, string] => [
      path.join(OUTPUT_DIRECTORY, name),
      readFileSync(path.join(temporaryDirectory, name), 'utf8'),
    ]);
    return new Map([[OPENAPI_PATH, openApiText], ...generatedFiles]);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [filePath, text] of await generateFiles()) {
  if (!options.check) {
    writeFileSync(filePath, text);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== text) {
    console.error(`${filePath} is stale. Run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
