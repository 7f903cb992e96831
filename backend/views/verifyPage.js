import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { formatter } from '../../common/locales/format.js';
import { isRightToLeft, LANGUAGES, translator } from '../../common/locales/index.js';

// Inline, so that the page is one small request on a weak signal.
const STYLE = readFileSync(new URL('./verifyPage.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

const SIGNS = {
  valid: 'M6 12.5l4 4 8-9',
  revoked: 'M7 7l10 10M17 7L7 17',
  failed: 'M12 6v8M12 18v.1',
  asking: 'M15 15l4 4M16.5 11a5.5 5.5 0 1 1-11 0 5.5 5.5 0 0 1 11 0',
};

const verdict = (state, words) => `<header class="${state}">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${SIGNS[state]}"/></svg>
  <h1>${words}</h1>
</header>`;

const fact = (label, value) => `<dt>${label}</dt><dd><bdi>${escapeHtml(value)}</bdi></dd>`;

const certificateCard = (t, format, { valid, fullName, courseTitle, startDate, endDate }) => {
  const state = valid ? 'valid' : 'revoked';
  return `${verdict(state, t(`verify.${state}`))}
<dl>
  ${fact(t('field.name'), fullName)}
  ${fact(t('field.course'), courseTitle)}
  ${fact(t('field.dates'), format.dateRange(startDate, endDate))}
</dl>
${valid ? `<p>${t('verify.compare')}</p>` : ''}`;
};

const codeForm = (
  t,
  language,
  { failure, typedCode },
) => `${verdict(failure ? 'failed' : 'asking', t(failure ?? 'verify.title'))}
<form>
  <label for="code">${t('verify.prompt')}</label>
  <input id="code" name="code" value="${escapeHtml(typedCode ?? '')}" dir="ltr" required maxlength="40" placeholder="XXXX-XXXX-XXXX-XXXX"
    autocapitalize="characters" autocomplete="off" spellcheck="false">
  <input type="hidden" name="lang" value="${language}">
  <button>${t('verify.check')}</button>
</form>`;

const languageLinks = (t, current, typedCode) =>
  LANGUAGES.map((lang) => {
    const query = escapeHtml(new URLSearchParams({ lang, ...(typedCode && { code: typedCode }) }));
    return `<a href="?${query}" lang="${lang}" aria-current="${lang === current}">${t(`languageName.${lang}`)}</a>`;
  }).join('');

/** Shows the `certificate`, or else asks for a code, under the text that `failure` names if there is one. */
export const verifyPage = (language, { certificate, typedCode, failure }) => {
  const t = translator(language);
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('verify.title')}</title>
<style>${STYLE}</style>
<main>${certificate ? certificateCard(t, formatter(language), certificate) : codeForm(t, language, { failure, typedCode })}</main>
<nav>${languageLinks(t, language, typedCode)}</nav>
</html>`;
};
