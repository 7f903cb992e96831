import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { useProgress } from '../../hooks/useProgress';
import { useRead } from '../../hooks/useRead';
import { downloadFile } from '../../stores/transfers';
import { Button, ChoiceField, Fact, Loaded, Notice, ProgressBar, Sheet, useAction, useLanguage } from '../ui';
import AddressForm from './AddressForm';
import { languageOptions } from './languageOptions';

// Downloads the certificates at `url`, first issuing any that are due. Without a public address it asks for that.
const PrintSheet = ({ url, dueCount = 0, onIssue, onClose }) => {
  const { t, language, format } = useLanguage();
  const isAdministrator = useCan('administer');
  const settings = useRead('/settings');
  const [lang, setLang] = useState(language === 'en' ? 'en' : 'fr');
  const [track, progress] = useProgress();

  const [print, isPrinting] = useAction(async () => {
    if (dueCount > 0) await onIssue();
    await track((onProgress) => downloadFile(url, { lang }, { onProgress }));
    onClose();
  });

  const choices = ({ organisationName, signatoryName, signatoryTitle }) => (
    <>
      {dueCount > 0 && (
        <>
          <Notice title={t('certificates.dueCount', { count: dueCount })} message={t('certificates.frozen')} />
          <Fact label={t('certificateSettings.organisationName')} value={organisationName} />
          <Fact label={t('certificateSettings.signatoryName')} value={format.parts(signatoryName, signatoryTitle)} />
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
      title={t(onIssue ? 'certificates.title' : 'documentKind.certificate')}
      onClose={onClose}
      footer={
        settings.data?.publicUrl && (
          <Button icon="download-outline" label={label} loading={isPrinting} onPress={print} />
        )
      }
    >
      <Loaded query={settings}>{(issuer) => (issuer.publicUrl ? choices(issuer) : askForAddress(issuer))}</Loaded>
    </Sheet>
  );
};

export default PrintSheet;
