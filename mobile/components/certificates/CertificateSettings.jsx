import { LANGUAGES } from '../../../common/locales/index.js';
import { settingsSchema } from '../../../common/rules/settings.js';
import { UNDERTAKING_SETTINGS, undertakingText } from '../../../common/rules/undertakings.js';
import EditorForm from '../forms/EditorForm';
import { asText } from '../forms/inputs';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { saveSettings } from '../settings/saveSettings';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Card, Columns, FormField, Grid, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import IssuerFields from './IssuerFields';
import LogoCard from './LogoCard';
import UndertakingCard from '../paper/UndertakingCard';

const schema = settingsSchema.omit(['timeZone']);

const toInputs = (settings) => ({
  ...asText(schema)(settings),
  ...Object.fromEntries(LANGUAGES.map((code) => [UNDERTAKING_SETTINGS[code], undertakingText(code, settings)])),
});

// The form of every setting that certificates, undertakings and completion depend on.
const CertificateSettings = ({ saved, ...screen }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: 'settings:certificates', record: saved, schema, toInputs });
  const { form } = editor;
  const [submit, isSaving] = useSave(editor, async (edit) => {
    edit.goOnFrom(await saveSettings(edit));
    notify.success(t('shell.saved'));
  });
  useLeaveGuard(editor.isDirty);

  const numberField = (name, hint) => (
    <FormField
      control={form.control}
      name={name}
      keypad="numeric"
      label={t(`certificateSettings.${name}`)}
      hint={hint}
    />
  );

  return (
    <Screen {...screen} footer={<Button label={t('actions.save')} loading={isSaving} onPress={submit} />}>
      <NeedsConnection />
      <EditorForm editor={editor} onSubmit={submit}>
        <Columns
          start={
            <>
              <Card title={t('certificateSettings.issuer')}>
                <IssuerFields control={form.control} />
              </Card>
              <LogoCard />
            </>
          }
          end={
            <>
              <Card title={t('certificateSettings.counting')}>
                {numberField('completionPercent', t('certificateSettings.completionHint'))}
                <Grid wideColumns={2}>
                  {numberField('youthMinAge')}
                  {numberField('youthMaxAge')}
                </Grid>
              </Card>
              <UndertakingCard form={form} />
            </>
          }
        />
      </EditorForm>
    </Screen>
  );
};

export default CertificateSettings;
