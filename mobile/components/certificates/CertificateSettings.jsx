import { LANGUAGES } from '../../../common/locales/index.js';
import { settingsSchema } from '../../../common/rules/settings.js';
import { UNDERTAKING_SETTINGS, undertakingText } from '../../../common/rules/undertakings.js';
import { Button, Card, Columns, Form, FormField, Grid, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import IssuerFields from './IssuerFields';
import LogoCard from './LogoCard';
import UndertakingCard from '../paper/UndertakingCard';
import { useSettingsForm } from './useSettingsForm';

const withUndertakings = (settings) => ({
  ...settings,
  ...Object.fromEntries(LANGUAGES.map((code) => [UNDERTAKING_SETTINGS[code], undertakingText(code, settings)])),
});

// The form of every setting that certificates, undertakings and completion depend on.
const CertificateSettings = ({ saved, ...screen }) => {
  const { t } = useLanguage();
  const { form, submit, isSaving } = useSettingsForm(settingsSchema, withUndertakings(saved), () => {
    form.reset(form.getValues(), { keepFieldsRef: true });
    notify.success(t('shell.saved'));
  });
  useLeaveGuard(form.formState.isDirty);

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
      <Form onSubmit={submit}>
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
      </Form>
    </Screen>
  );
};

export default CertificateSettings;
