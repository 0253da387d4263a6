// Chromium's fake camera, with a generated barcode in front of it.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { raw } from 'bwip-js/node';

import { findChromium } from '../../scripts/findChromium';

const [WIDTH, HEIGHT, BAR] = [640, 480, 3];

/** One frame of video, with the bars across its middle. */
function videoOf(text) {
  const [{ sbs: widths }] = raw('interleaved2of5', text, {});
  const bars = widths.flatMap((width, i) => Array(width * BAR).fill(i % 2 ? 235 : 16));
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 140; y < 340; y += 1)
    luma.set(bars, y * WIDTH + Math.floor((WIDTH - bars.length) / 2));
  const file = join(tmpdir(), `lottery-barcode-${text}-${process.pid}.y4m`);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)])
  );
  return file;
}

/** For `test.use`, at the top of a file. */
export function cameraShowing(text) {
  const args = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoOf(text)}`,
  ];
  return { permissions: ['camera'], launchOptions: { executablePath: findChromium(), args } };
}
