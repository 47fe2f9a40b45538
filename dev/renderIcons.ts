import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const ICON_PATH = path.join(MOBILE_DIRECTORY, 'assets/icon.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Porchnote/Images.xcassets';
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Centers the white logo, `logoPixels` on its long side, on a transparent square. */
async function renderLogo(
  canvasPixels: number,
  logoPixels: number,
): Promise<Sharp> {
  const svg = {stylesheet: '#background {display: none}'};
  const logo = await sharp(ICON_PATH, {svg}).trim().toBuffer();
  const margin = (canvasPixels - logoPixels) / 2;
  return sharp(logo)
    .resize(logoPixels, logoPixels, {fit: 'contain', background: 'transparent'})
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

/** Android 7 applies no mask to a launcher icon. */
function renderRoundIcon(pixels: number): Sharp {
  const mask = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return sharp(ICON_PATH)
    .resize(pixels)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}]);
}

async function writeImage(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  await writeImage(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    renderRoundIcon(48 * scale),
  );
  await writeImage(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    await renderLogo(108 * scale, 48 * scale),
  );
  await writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    await renderLogo(24 * scale, 20 * scale),
  );
  await writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    await renderLogo(288 * scale, 120 * scale),
  );
}

// App Store Connect rejects an icon with an alpha channel.
await writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  sharp(ICON_PATH).removeAlpha(),
);
for (const scale of [2, 3]) {
  await writeImage(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    await renderLogo(120 * scale, 120 * scale),
  );
}

await writeImage('assets/logo.png', sharp(ICON_PATH).resize(168));
