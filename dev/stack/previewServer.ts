import type { AddressInfo } from 'node:net';
import type { CommonServerOptions, HttpServer } from 'vite';
import { RELAY_PATH } from '../preview/relayPath';
import { resolveRepositoryPath } from './paths';
import { LOOPBACK_ADDRESS } from './ports';

const configFile = resolveRepositoryPath('dev/preview/vite.config.mts');

export interface PreviewServer {
  port: number;
  url: string;
  stop(): Promise<void>;
}

function buildServerOptions(port: number, relayUrl: string): CommonServerOptions {
  return {
    host: LOOPBACK_ADDRESS,
    port,
    strictPort: true,
    // Host and Origin pass through unchanged, so the relay checks the browser's own values.
    proxy: {
      [`${RELAY_PATH}/`]: {
        target: relayUrl,
        ws: true,
        rewrite: path => path.slice(RELAY_PATH.length),
      },
    },
  };
}

function createPreviewServer(
  httpServer: HttpServer | null,
  stop: () => Promise<void>,
): PreviewServer {
  const { port } = httpServer?.address() as AddressInfo;
  return { port, url: `http://${LOOPBACK_ADDRESS}:${port}`, stop };
}

/** Two servers that share a cache would invalidate each other's bundled dependencies. */
export function getPreviewCacheDirectory(port: number): string {
  return resolveRepositoryPath(`node_modules/.vite/${port}`);
}

/** Serves the preview from source, with hot reloading. */
export async function startLivePreview(port: number, relayUrl: string): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile,
    cacheDir: getPreviewCacheDirectory(port),
    clearScreen: false,
    logLevel: 'warn',
    server: buildServerOptions(port, relayUrl),
  });
  await server.listen();
  return createPreviewServer(server.httpServer, () => server.close());
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await build({
    configFile,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}

/** Serves the output of `buildPreview` on an ephemeral port. */
export async function startBuiltPreview(
  outputDirectory: string,
  relayUrl: string,
): Promise<PreviewServer> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: buildServerOptions(0, relayUrl),
  });
  return createPreviewServer(server.httpServer, () => server.close());
}
