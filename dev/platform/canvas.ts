import type { Bytes } from '@/platform/fileSystem';
import type { PixelSize } from '@/platform/pickers';

export async function encodeJpeg(
  { width, height }: PixelSize,
  draw: (drawing: OffscreenCanvasRenderingContext2D) => void,
): Promise<Bytes> {
  const canvas = new OffscreenCanvas(width, height);
  const drawing = canvas.getContext('2d');
  if (!drawing) throw new Error('OffscreenCanvas has no 2d context');
  draw(drawing);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
