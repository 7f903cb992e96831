import { readLetterhead } from '../reports/letterhead.js';
import { renderPdf } from '../reports/pdf.js';
import { readLogo } from './logoStore.js';

/** `renderPdf` with the organisation's letterhead and logo. */
export const renderOnLetterhead = async (db, template, wording, data) =>
  renderPdf(
    template,
    { ...(await readLetterhead(db, wording)), ...data },
    { files: { logo: (await readLogo(db))?.bytes } },
  );
