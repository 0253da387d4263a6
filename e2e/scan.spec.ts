// Scanning, with a generated barcode in front of Chromium's fake camera.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { raw } from 'bwip-js/node';

import { findChromium } from '../scripts/findChromium';
import { test } from './support/player';

const [WIDTH, HEIGHT, BAR] = [640, 480, 3];

/** One frame of video, with the bars across its middle. */
function videoOf(text) {
  const [{ sbs: widths }] = raw('interleaved2of5', text, {});
  const bars = widths.flatMap((width, i) => Array(width * BAR).fill(i % 2 ? 235 : 16));
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 140; y < 340; y += 1)
    luma.set(bars, y * WIDTH + Math.floor((WIDTH - bars.length) / 2));
  const file = join(tmpdir(), `lottery-barcode-${process.pid}.y4m`);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)])
  );
  return file;
}

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoOf('1000000001')}`,
    ],
  },
});

test("a receipt's barcode is read and checked", async ({ player }) => {
  await player.start();
  await player.tap('tab-check');
  await expect(player.id('verdict')).toHaveText('€45.00');
  await expect(player.text('Order 1000000001')).toBeVisible();
});
