import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];

export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  projects: VIEWPORTS.flatMap(viewport =>
    (['dark', 'light'] as const).flatMap(colorScheme =>
      ['en', 'zh'].map(locale => ({
        name: `${viewport.width}x${viewport.height}-${colorScheme}-${locale}`,
        use: {
          viewport,
          colorScheme,
          locale,
          deviceScaleFactor: 2,
          reducedMotion: 'reduce' as const,
        },
      })),
    ),
  ),
});
