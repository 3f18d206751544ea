import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'rolldown';

const outputDirectory = fileURLToPath(new URL('dist', import.meta.url));

// Each `import()` becomes a chunk, so attaching loads neither the emulator nor the HTTP client.
// Node loads CommonJS chunks sooner than ES modules.
const { output: chunks } = await build({
  input: { roamtab: fileURLToPath(new URL('src/cli/main.ts', import.meta.url)) },
  platform: 'node',
  external: ['node-pty'],
  output: { format: 'cjs' },
  write: false,
});

// The command may be in use. Earlier chunks stay for running processes, and the entry is replaced
// last and atomically.
await mkdir(outputDirectory, { recursive: true });
for (const chunk of chunks.toSorted((left, right) => left.isEntry - right.isEntry)) {
  const file = path.join(outputDirectory, chunk.fileName);
  await writeFile(`${file}.${process.pid}`, chunk.code, { mode: chunk.isEntry ? 0o755 : 0o644 });
  await rename(`${file}.${process.pid}`, file);
}
