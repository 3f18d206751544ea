import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const outputFile = fileURLToPath(new URL('dist/roamtab.js', import.meta.url));

// In one CommonJS file, a module behind `import()` is evaluated only when a command needs it.
const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('src/cli/main.ts', import.meta.url))],
  outfile: outputFile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['node-pty'],
  minifyWhitespace: true,
  write: false,
});

// Replaced atomically, because the command on PATH is a link to this file.
const temporaryFile = `${outputFile}.${process.pid}`;
await mkdir(path.dirname(outputFile), { recursive: true });
await writeFile(temporaryFile, outputFiles[0].contents, { mode: 0o755 });
await rename(temporaryFile, outputFile);
