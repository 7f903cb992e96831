import { useRead } from '../../hooks/useRead';
import { Notice, useLanguage } from '../ui';

const noticeOf = ({ configured, username, hasPassword, lastSending }, t, format) => {
  if (!configured) return { message: t('mailSettings.off') };
  if (username && !hasPassword) return { tone: 'danger', message: t('mailSettings.passwordMissing') };
  if (!lastSending) return { message: t('mailSettings.untested') };
  const when = format.relative(lastSending.at);
  return lastSending.fault
    ? { tone: 'danger', title: t('mailSettings.lastFailed', { when }), message: t(`errors.${lastSending.fault}`) }
    : { tone: 'success', title: t('mailSettings.lastSent', { when }), message: t('mailSettings.on') };
};

// How the last letter fared with the saved settings.
const MailStatus = () => {
  const { t, format } = useLanguage();
  const { data } = useRead('/settings/email');
  return data ? <Notice {...noticeOf(data, t, format)} /> : null;
};

export default MailStatus;
