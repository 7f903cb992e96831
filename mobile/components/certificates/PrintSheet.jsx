import { useState } from 'react';
import { sessionsInDoubt } from '../../../common/rules/completion.js';
import { useCan } from '../../hooks/useCan';
import { useProgress } from '../../hooks/useProgress';
import { useRead } from '../../hooks/useRead';
import { send } from '../../stores/register';
import { downloadFile, sendUnsentOrAsk } from '../../stores/transfers';
import SessionsHeldForm from '../results/SessionsHeldForm';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, ChoiceField, Fact, Loaded, Notice, ProgressBar, Sheet, useAction, useLanguage } from '../ui';
import AddressForm from './AddressForm';
import { languageOptions } from './languageOptions';

// Downloads the certificate `code`, or a course's, first issuing any that are due. Without a public address it asks for that.
const PrintSheet = ({ code, course, dueCount = 0, onClose }) => {
  const { t, language } = useLanguage();
  const isAdministrator = useCan('administer');
  const settings = useRead('/settings');
  const [lang, setLang] = useState(language === 'en' ? 'en' : 'fr');
  const [track, progress] = useProgress();
  const asksSessions = dueCount > 0 && sessionsInDoubt(course);

  const [print, isPrinting] = useAction(async () => {
    const isIssuing = dueCount > 0;
    if (isIssuing && !(await sendUnsentOrAsk('certificates.unsent'))) return;
    if (isIssuing) await send('post', `/courses/${course.id}/certificates`);
    const url = code ? `/certificates/${code}/certificate.pdf` : `/courses/${course.id}/certificates.pdf`;
    await track((onProgress) => downloadFile(url, { lang }, { onProgress, hasAsked: isIssuing }));
    onClose();
  });

  const choices = ({ organisationName, signatoryName, signatoryTitle }) => (
    <>
      {dueCount > 0 && (
        <>
          <Notice title={t('certificates.dueCount', { count: dueCount })} message={t('certificates.frozen')} />
          <Fact label={t('certificateSettings.organisationName')} value={organisationName} />
          <Fact
            label={t('certificateSettings.signatoryName')}
            value={[signatoryName, signatoryTitle].filter(Boolean).join('\n')}
          />
        </>
      )}
      <ChoiceField
        label={t('certificates.besideArabic')}
        options={languageOptions(t, ['fr', 'en'])}
        value={lang}
        onChange={setLang}
      />
      {progress !== null && <ProgressBar value={progress} label={t('actions.download')} />}
    </>
  );
  const askForAddress = (issuer) =>
    isAdministrator ? (
      <AddressForm settings={issuer} />
    ) : (
      <Notice tone="warning" title={t('certificates.addressNeeded')} message={t('certificates.askAdministrator')} />
    );
  const label = t(dueCount > 0 ? 'certificates.issueAndPrint' : 'actions.download');

  return (
    <Sheet
      title={t(code ? 'documentKind.certificate' : 'certificates.title')}
      onClose={onClose}
      footer={
        !asksSessions &&
        settings.data?.publicUrl && (
          <Button icon="download-outline" label={label} loading={isPrinting} onPress={print} />
        )
      }
    >
      <NeedsConnection />
      {asksSessions ? (
        <SessionsHeldForm course={course} onRollsMissing={onClose} />
      ) : (
        <Loaded query={settings}>{(issuer) => (issuer.publicUrl ? choices(issuer) : askForAddress(issuer))}</Loaded>
      )}
    </Sheet>
  );
};

export default PrintSheet;
