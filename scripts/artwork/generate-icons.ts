import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const LOGO_PATH = path.join(APP_DIRECTORY, 'assets/icons/logo.svg');
const TEAL = '#0B6470';
const TRANSPARENT = '#00000000';

interface IconOptions {
  outputPath: string;
  size: number;
  /** The logo's width as a fraction of `size`. */
  logoScale: number;
  background: string;
}

const ICONS: IconOptions[] = [
  { outputPath: 'assets/icons/icon.png', size: 1024, logoScale: 0.84, background: TEAL },
  // Android's safe zone is a circle of 61% of the adaptive icon.
  {
    outputPath: 'assets/icons/adaptive-icon.png',
    size: 1024,
    logoScale: 0.58,
    background: TRANSPARENT,
  },
  { outputPath: 'assets/icons/splash.png', size: 768, logoScale: 0.9, background: TRANSPARENT },
  { outputPath: 'assets/icons/favicon.png', size: 48, logoScale: 1, background: TRANSPARENT },
  { outputPath: 'public/icons/icon-192.png', size: 192, logoScale: 0.84, background: TEAL },
  { outputPath: 'public/icons/icon-512.png', size: 512, logoScale: 0.84, background: TEAL },
  // The safe zone of a maskable icon is a circle of 80%.
  {
    outputPath: 'public/icons/icon-maskable-512.png',
    size: 512,
    logoScale: 0.72,
    background: TEAL,
  },
];

async function writeIcon({ outputPath, size, logoScale, background }: IconOptions): Promise<void> {
  const filePath = path.join(APP_DIRECTORY, outputPath);
  const logo = await sharp(LOGO_PATH)
    .resize(Math.round(size * logoScale))
    .toBuffer();
  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true, dither: 0 })
    .toFile(filePath);
}

await Promise.all(ICONS.map(writeIcon));
