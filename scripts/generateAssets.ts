// Writes the native projects' icons and launch images from assets/logo.svg, and copies the fonts.
import { copyFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolveRepositoryPath } from '../dev/stack/paths';

const LOGO_SIZE = 108;
const LAUNCH_LOGO_SIZE_DP = 96;
const NOTIFICATION_ICON_SIZE_DP = 24;
const APP_STORE_ICON_SIZE_PX = 1024;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Roamtab/Images.xcassets';

/** Android names a font by its file and iOS by its PostScript name, so the two must be equal. */
const BUNDLED_FILES = {
  'native/fonts/Inter-Regular.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'native/fonts/Inter-Medium.ttf': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'native/fonts/Inter-SemiBold.ttf': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'native/fonts/Inter-Bold.ttf': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'native/fonts/DejaVuSansMono.ttf': 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  'native/licenses/Inter.txt': '@expo-google-fonts/inter/LICENSE_FONT',
  'native/licenses/DejaVu.txt': 'dejavu-fonts-ttf/LICENSE',
  'native/licenses/NotoSansSymbols.txt': '@expo-google-fonts/noto-sans-symbols/LICENSE_FONT',
  'native/licenses/NotoSansSymbols2.txt': '@expo-google-fonts/noto-sans-symbols-2/LICENSE_FONT',
};

async function prepareOutputPath(relativePath: string): Promise<string> {
  const path = resolveRepositoryPath(relativePath);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg.replace('<svg ', `<svg width="${sizePx}" height="${sizePx}" `)));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  await image.png().toFile(await prepareOutputPath(relativePath));
}

/** The logo without its background, with `margin` units added to each side of the view box. */
function extractMark(logo: string, margin: number): string {
  const side = LOGO_SIZE + 2 * margin;
  return logo
    .replace(/<rect id="background"[^>]*>/, '')
    .replace(/viewBox="[^"]*"/, `viewBox="${-margin} ${-margin} ${side} ${side}"`);
}

async function writeAndroidImages(logo: string): Promise<void> {
  // A launcher may crop an adaptive icon to its central circle of 66 of 108 dp.
  const foreground = extractMark(logo, 32);
  const silhouette = extractMark(logo, -14).replace(/stroke="#\w+"/g, 'stroke="#FFF"');
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writePng(
      `${directory}/ic_launcher_foreground.png`,
      renderSvg(foreground, LOGO_SIZE * scale),
    );
    await writePng(
      `${directory}/ic_notification.png`,
      renderSvg(silhouette, NOTIFICATION_ICON_SIZE_DP * scale),
    );
    await writePng(`${directory}/launch_logo.png`, renderSvg(logo, LAUNCH_LOGO_SIZE_DP * scale));
  }
}

async function writeIosImages(logo: string): Promise<void> {
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  const appIcon = renderSvg(logo.replace(/ rx="\d+"/, ''), APP_STORE_ICON_SIZE_PX).removeAlpha();
  await writePng(`${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, appIcon);
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_IMAGES}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderSvg(logo, LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

async function generateAssets(): Promise<void> {
  const logo = await readFile(resolveRepositoryPath('assets/logo.svg'), 'utf8');
  await writeAndroidImages(logo);
  await writeIosImages(logo);
  for (const [target, source] of Object.entries(BUNDLED_FILES)) {
    await copyFile(require.resolve(source), await prepareOutputPath(`assets/${target}`));
  }
}

void generateAssets();
