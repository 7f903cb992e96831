import { useRead } from '../../hooks/useRead';
import { saveSettings } from '../settings/saveSettings';
import { Card, notify, SelectField, useAction, useLanguage } from '../ui';

const USUAL_MINUTES = [5, 15, 30, 60, 120, 240];

// An administrator's choice, which is saved as it is made.
const LockTimeCard = () => {
  const { t } = useLanguage();
  const current = useRead('/settings').data?.lockMinutes;
  const [save] = useAction(async (lockMinutes) => {
    if (!lockMinutes) return;
    await saveSettings({ changes: { lockMinutes }, seen: { lockMinutes: current } });
    notify.success(t('lock.settings.saved'));
  });
  if (!current) return null;
  const options = [...new Set([...USUAL_MINUTES, current])]
    .sort((one, other) => one - other)
    .map((count) => ({ value: count, label: t('lock.settings.minutes', { count }) }));

  return (
    <Card>
      <SelectField
        label={t('lock.settings.after')}
        hint={t('lock.settings.afterHint')}
        value={current}
        options={options}
        onChange={save}
      />
    </Card>
  );
};

export default LockTimeCard;
