import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { maxFontScale } from '../../src/theme/typography';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];

function createProject(viewport, colorScheme: 'dark' | 'light', locale: string, textScale = 1) {
  return {
    name: `${viewport.width}x${viewport.height}-${colorScheme}-${locale}${textScale > 1 ? '-large' : ''}`,
    use: {
      viewport,
      colorScheme,
      locale,
      textScale,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce' as const,
    },
  };
}

export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  projects: ['en', 'zh'].flatMap(locale => [
    ...VIEWPORTS.flatMap(viewport => [
      createProject(viewport, 'dark', locale),
      createProject(viewport, 'light', locale),
    ]),
    createProject(VIEWPORTS[0], 'light', locale, maxFontScale.content),
  ]),
});
