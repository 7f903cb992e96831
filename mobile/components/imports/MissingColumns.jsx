import { importFieldLabel, importOptionsSchemas } from '../../../common/rules/imports.js';
import { Button, Card, Notice, useLanguage } from '../ui';

// The file lacks a column that every row needs, or calls it something unexpected.
const MissingColumns = ({ flow: { kind, preview }, onOpen }) => {
  const { t } = useLanguage();
  const { missing } = preview.layout;
  const columns = missing.map((field) => importFieldLabel(t, field)).join(t('imports.comma'));
  const canHaveDefault = missing.some((field) => field in importOptionsSchemas[kind].fields.defaults.fields);

  return (
    <Card>
      <Notice tone="warning" title={t('imports.missing.title')} message={t('imports.missing.message', { columns })} />
      <Button variant="outline" label={t('imports.missing.choose')} onPress={() => onOpen('columns')} />
      {canHaveDefault && (
        <Button variant="outline" label={t('imports.missing.giveDefault')} onPress={() => onOpen('defaults')} />
      )}
    </Card>
  );
};

export default MissingColumns;
