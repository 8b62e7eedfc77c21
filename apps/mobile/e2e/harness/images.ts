import { execFileSync } from 'node:child_process';
import type { Browser, Locator } from '@playwright/test';
import { expect, type Device } from './fixtures';
import type { TestFile } from './media';

const SKY_COLORS = [
  ['#35586E', '#F2B077'],
  ['#6F9399', '#DDE5CF'],
  ['#5B436E', '#EE8577'],
  ['#0F2027', '#3C6B5C'],
];

function createLandscapeSvg(index: number, width: number): string {
  const [top, bottom] = SKY_COLORS[index % SKY_COLORS.length];
  return `
    <svg width="${width}" height="${0.75 * width}" viewBox="0 0 240 180">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${top}" /><stop offset="1" stop-color="${bottom}" />
      </linearGradient>
      <path d="M0 0h240v110H0z" fill="url(#sky)" />
      <circle cx="150" cy="98" r="16" fill="#FFE9BC" />
      <path d="M0 105l50-36 45 34 30-14 45 21 70-36v50H0z" fill="#2B3F48" />
      <path d="M0 122h240v58H0z" fill="#1D3038" />
      <path d="M132 130h36m-30 8h24m-18 8h12" stroke="${bottom}" stroke-width="2" />
    </svg>`;
}

/** Captures the first element of `html`. A PNG is transparent where the element draws nothing. */
async function renderImage(browser: Browser, html: string, type: 'jpeg' | 'png') {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(html);
  const element = page.locator('body > *').first();
  const buffer = await element.screenshot({ type, omitBackground: true });
  await page.close();
  return { name: `picture.${type}`, mimeType: `image/${type}`, buffer };
}

export function drawPhoto(browser: Browser, index = 0, width = 1200): Promise<TestFile> {
  return renderImage(browser, createLandscapeSvg(index, width), 'jpeg');
}

export async function drawPhotos(browser: Browser, count: number): Promise<TestFile[]> {
  const photos = await Promise.all(SKY_COLORS.map((_colors, index) => drawPhoto(browser, index)));
  return Array.from({ length: count }, (_, index) => photos[index % photos.length]);
}

/** Black text on transparency, 1,080 pixels wide. */
export function drawTextScreenshot(browser: Browser, height: number): Promise<TestFile> {
  const lines = Array.from(
    { length: height / 60 },
    (_, index) => `Line ${index + 1}. The ledger lists every crate that left the harbour.`,
  );
  const style = `width: 1080px; height: ${height}px; font: 36px/60px sans-serif`;
  return renderImage(browser, `<div style="${style}">${lines.join('<br>')}</div>`, 'png');
}

export function getOpenPhoto(device: Device): Locator {
  return device.page.getByRole('img', { name: 'Photo', exact: true });
}

/** The file that the open viewer shows. */
export async function readOpenPhoto(device: Device): Promise<Buffer> {
  await expect(getOpenPhoto(device)).toBeAttached();
  const bytes = await getOpenPhoto(device).evaluate(async (element: HTMLImageElement) =>
    Array.from(new Uint8Array(await (await fetch(element.src)).arrayBuffer())),
  );
  return Buffer.from(bytes);
}

/** Every tag that ExifTool finds, as `Group:Name`. */
export function readTags(file: Buffer): Record<string, unknown> {
  const options = ['-json', '-G', '-a', '-unknown', '-extractEmbedded', '-'];
  return JSON.parse(execFileSync('exiftool', options, { input: file }).toString())[0];
}

/** One byte of brightness for each pixel, with any transparency ignored. */
export function readBrightness(file: Buffer): Buffer {
  const options = ['-v', 'error', '-i', '-', '-f', 'rawvideo', '-pix_fmt', 'gray', '-'];
  return execFileSync('ffmpeg', options, { input: file, maxBuffer: Infinity });
}
