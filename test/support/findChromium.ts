import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Skia needs WebGL, which a machine without a GPU provides only in software. */
export const CHROMIUM_ARGS = ['--enable-unsafe-swiftshader'];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return path;
}
