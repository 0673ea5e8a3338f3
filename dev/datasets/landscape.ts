import type { Bytes } from '@/platform/fileSystem';

import { encodeJpeg } from '../platform/canvas';

export const LANDSCAPE_SIZE = { width: 960, height: 720 };

const BASE_HUES = [22, 198, 105, 245, 40, 335, 170];
const RIDGE_COUNT = 4;

/** Draws a mountain scene; the same `seed` gives the same picture. */
export function drawLandscape(seed: number): Promise<Bytes> {
  const { width, height } = LANDSCAPE_SIZE;
  const hue = BASE_HUES[seed % BASE_HUES.length] ?? 0;
  return encodeJpeg(LANDSCAPE_SIZE, (drawing) => {
    const sky = drawing.createLinearGradient(0, 0, 0, height * 0.6);
    sky.addColorStop(0, `hsl(${hue + 12} 62% 78%)`);
    sky.addColorStop(1, `hsl(${hue} 80% 90%)`);
    drawing.fillStyle = sky;
    drawing.fillRect(0, 0, width, height);

    drawing.fillStyle = 'hsl(45 100% 97%)';
    drawing.arc(width * (0.3 + ((seed * 0.17) % 0.42)), height * 0.25, 62, 0, 2 * Math.PI);
    drawing.fill();

    for (let ridge = 0; ridge < RIDGE_COUNT; ridge += 1) {
      drawing.fillStyle = `hsl(${hue - ridge * 9} ${52 - ridge * 6}% ${72 - ridge * 15}%)`;
      drawing.beginPath();
      drawing.moveTo(0, height);
      for (let x = 0; x <= width; x += 8) {
        const phase = seed * 1.7 + ridge * 2.3 + x / (95 + ridge * 45);
        const elevation = Math.asin(Math.sin(phase)) * (48 - ridge * 9) + Math.sin(phase * 2.7) * 11;
        drawing.lineTo(x, height * (0.45 + ridge * 0.14) + elevation);
      }
      drawing.lineTo(width, height);
      drawing.fill();
    }
  });
}
