import { Button, useLanguage } from '../ui';

// The preview's main action, worded by what it will do.
const ImportButton = ({ flow: { kind, preview, error, isChecking, run } }) => {
  const { t, format } = useLanguage();
  const { created, updated, enrolled, freeSeats, layout } = preview;
  const hasWork = created > 0 || updated > 0 || enrolled > 0;
  const labelOf = () => {
    if (created > 0) return t(`imports.${kind}.run`, { count: created, number: format.number(created) });
    if (updated > 0) return t('imports.updateOnly');
    if (enrolled > 0) return t('imports.enrollOnly');
    return t(layout.missing.length > 0 ? 'actions.import' : 'imports.nothingNew');
  };
  const isBlocked = !hasWork || Boolean(error) || enrolled > freeSeats;

  return <Button testID="run-import" label={labelOf()} loading={isChecking} disabled={isBlocked} onPress={run} />;
};

export default ImportButton;
