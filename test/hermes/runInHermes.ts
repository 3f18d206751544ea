import { transform } from '@swc/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const BINARY_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const binaryPath = BINARY_PATHS[`${process.platform}-${process.arch}`];
const TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTE_COUNT = 256 * 1024 * 1024;

/** False on the systems that hermes-engine-cli has no binary for. */
export const isHermesAvailable = binaryPath !== undefined;

/** Bundles a module whose export `runProgram` takes one JSON value and returns, or resolves, another. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'program',
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    logLevel: 'error',
  });
  // This VM is older than React Native's: it has no classes or block scoping.
  const { code } = await transform(outputFiles[0]!.text, {
    swcrc: false,
    isModule: false,
    jsc: { target: 'es5' },
  });
  return code;
}

/** Calls the bundle's `runProgram` in a new Hermes VM. Rejects with the stack of what it throws. */
export async function runInHermes<Output>(bundle: string, input: unknown): Promise<Output> {
  const script = `
    var global = globalThis;
    ${bundle};
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))}))
      .then(program.runProgram)
      .then(
        function (output) { print(JSON.stringify({ output: output })); },
        function (error) { print(JSON.stringify({ errorStack: String(error.stack) })); }
      );`;
  const directory = await mkdtemp(path.join(tmpdir(), 'roamtab-hermes-'));
  try {
    const scriptPath = path.join(directory, 'program.js');
    await writeFile(scriptPath, script);
    const { stdout } = await promisify(execFile)(
      require.resolve(`hermes-engine-cli/${binaryPath}`),
      ['-O', '-w', scriptPath],
      { timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTE_COUNT },
    );
    const { output, errorStack } = JSON.parse(stdout);
    if (errorStack) {
      throw new Error(`The program failed in Hermes: ${errorStack}`);
    }
    return output;
  } finally {
    await rm(directory, { recursive: true });
  }
}
