// Renders the PNG icons in assets/ from the SVG files in assets/source/.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findChromium } from './findChromium';

interface Icon {
  fileName: string;
  sizePixels: number;
  /** Names of SVG files, from bottom to top. */
  layers: ('background' | 'mark' | 'silhouette')[];
  /** The scale of the mark or silhouette. The background always fills the image. */
  scale?: number;
  cornerRadiusPercent?: number;
}

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
// Android shows the central 72 of 108 dp, and guarantees only a circle of 66 dp.
const ADAPTIVE_SCALE = 0.6;
const FULL_ICON: Icon['layers'] = ['background', 'mark'];

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, layers: FULL_ICON },
  { fileName: 'adaptive-icon-background.png', sizePixels: 432, layers: ['background'] },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePixels: 432,
    layers: ['mark'],
    scale: ADAPTIVE_SCALE,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePixels: 432,
    layers: ['silhouette'],
    scale: ADAPTIVE_SCALE,
  },
  { fileName: 'notification-icon.png', sizePixels: 96, layers: ['silhouette'], scale: 1.3 },
  {
    fileName: 'splash-icon.png',
    sizePixels: 512,
    layers: FULL_ICON,
    scale: 0.85,
    cornerRadiusPercent: 50,
  },
  { fileName: 'web/icon-192.png', sizePixels: 192, layers: FULL_ICON, cornerRadiusPercent: 22 },
  { fileName: 'web/icon-512.png', sizePixels: 512, layers: FULL_ICON, cornerRadiusPercent: 22 },
  { fileName: 'web/icon-maskable-512.png', sizePixels: 512, layers: FULL_ICON, scale: 0.8 },
  {
    fileName: 'web/favicon.png',
    sizePixels: 48,
    layers: FULL_ICON,
    scale: 1.1,
    cornerRadiusPercent: 22,
  },
];

function buildIconHtml({ layers, scale = 1, cornerRadiusPercent = 0 }: Icon): string {
  const images = layers.map((layer) => {
    const svg = readFileSync(path.join(ASSET_DIRECTORY, 'source', `${layer}.svg`), 'base64');
    const layerScale = layer === 'background' ? 1 : scale;
    return `<img src="data:image/svg+xml;base64,${svg}" style="position: absolute; width: 100%; scale: ${layerScale}">`;
  });
  return `<div style="position: fixed; inset: 0; overflow: hidden; border-radius: ${cornerRadiusPercent}%">${images.join('')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, icon.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
