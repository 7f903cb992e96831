import { Refusal } from '../../../common/rules/refusal.js';
import { api } from '../api/client';

const CHECK_EVERY_MS = 100;

const refusalShownIn = (frame) => {
  try {
    const { code, values } = JSON.parse(frame.contentDocument.querySelector('pre').textContent);
    return new Refusal(0, code, { values });
  } catch {
    // The browser's own error page, or a captive portal's.
    return new Refusal(0, 'no_connection');
  }
};

/**
 * Opens a download link in a hidden frame, so that a refusal never replaces the app.
 * The frame loads only when the answer is not a file; a file comes with a cookie named after the link's ticket.
 */
export const followLink = ({ url, ticket }) =>
  new Promise((resolve, reject) => {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
    const deadline = Date.now() + api.defaults.timeout;
    const fail = (refusal) => {
      clearInterval(watch);
      frame.remove();
      reject(refusal);
    };
    const watch = setInterval(() => {
      if (document.cookie.includes(`started-${ticket}=`)) resolve(clearInterval(watch));
      else if (Date.now() > deadline) fail(new Refusal(0, 'timeout'));
    }, CHECK_EVERY_MS);
    frame.addEventListener('load', () => fail(refusalShownIn(frame)));
    document.body.append(frame);
  });
