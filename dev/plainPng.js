import { PNG } from 'pngjs';

/** A PNG of one colour. */
export const plainPng = (width, height) =>
  PNG.sync.write({ width, height, data: Buffer.alloc(width * height * 4, Buffer.from([0, 119, 182, 255])) });
