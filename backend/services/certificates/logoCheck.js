import { imageDimensionsFromData } from 'image-dimensions';
import { Refusal } from '../../../common/rules/refusal.js';
import { renderPdf } from '../reports/pdf.js';

const MAX_SIDE = 3000;

/** The logo goes on every PDF, so it is printed once before it is kept. */
export const requirePrintableLogo = async (bytes) => {
  // From the header alone: a small file can unpack into gigabytes.
  const size = imageDimensionsFromData(new Uint8Array(bytes));
  if (!size) throw new Refusal(415, 'logo_damaged');
  if (Math.max(size.width, size.height) > MAX_SIDE) throw new Refusal(413, 'logo_too_large');
  await renderPdf('logoProof', {}, { logo: bytes }).catch(() => {
    throw new Refusal(415, 'logo_damaged');
  });
};
