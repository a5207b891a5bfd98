import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);
const EMPTY_CHUNK_BYTES = 12;

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...data: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([uint32(content.length - type.length), content, uint32(crc32(content))]);
}

/** Colours are 0xRRGGBB. */
export function encodePng(
  width: number,
  height: number,
  colourAt: (x: number, y: number) => number,
): Buffer {
  const rowBytes = 1 + width * 3;
  const rows = Buffer.alloc(rowBytes * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1)
      rows.writeUIntBE(colourAt(x, y), y * rowBytes + 1 + x * 3, 3);
  }
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}

/**
 * Grows a PNG to an exact size with a private chunk that decoders skip. Like a photograph, the
 * filling does not compress. Null when the picture is too large already.
 */
export function padPng(png: Buffer, bytes: number): Buffer | null {
  const outputLength = bytes - png.length - EMPTY_CHUNK_BYTES;
  if (outputLength < 0) return null;
  const noise = createHash('shake128', { outputLength }).update(png).digest();
  const end = png.length - EMPTY_CHUNK_BYTES;
  return Buffer.concat([png.subarray(0, end), chunk('paDd', noise), png.subarray(end)]);
}
