// Renders the launcher icons, launch logos and notification icon from src/assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Bluewren/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 112;

const logoSvg = await readFile('src/assets/logo.svg', 'utf8');

/** The bird without the logo's background, framed by `viewBox`. */
function createBirdSvg(viewBox: string): string {
  return logoSvg.replace(/<rect[^>]*>/, '').replace('0 0 64 64', viewBox);
}

function renderSvg(svg: string, pixelSize: number): Sharp {
  return sharp(Buffer.from(svg), { density: 1200 }).resize(pixelSize, pixelSize);
}

async function writeImage(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

// An adaptive icon is masked to its central two thirds, so the bird needs a wide margin.
const adaptiveSvg = createBirdSvg('-17 -18 100 100');
const notificationSvg = createBirdSvg('9 8 48 48').replace(/#[0-9a-f]{6}/g, '#fff');

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
  await writeImage(renderSvg(logoSvg, 48 * scale), `${mipmapDirectory}/ic_launcher.png`);
  await writeImage(
    renderSvg(adaptiveSvg, 108 * scale),
    `${mipmapDirectory}/ic_launcher_foreground.png`,
  );
  await writeImage(
    renderSvg(logoSvg, LAUNCH_LOGO_SIZE * scale),
    `${drawableDirectory}/launch_logo.png`,
  );
  await writeImage(
    renderSvg(notificationSvg, 24 * scale),
    `${drawableDirectory}/ic_notification.png`,
  );
}

for (const scale of [2, 3]) {
  await writeImage(
    renderSvg(logoSvg, LAUNCH_LOGO_SIZE * scale),
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}
// The App Store rejects an icon with an alpha channel.
await writeImage(
  renderSvg(logoSvg, 1024).flatten({ background: '#1560cf' }),
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
);
