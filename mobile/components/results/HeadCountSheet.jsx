import { headCountSchema } from '../../../common/rules/results.js';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorSheet from '../forms/EditorSheet';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { FormField, Grid, Text, useLanguage } from '../ui';
import { HEAD_COUNT_FIELDS } from './describeCrowd';

// Takes the number of women and of men in a crowd.
const HeadCountSheet = ({ course, onClose }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: `headCount:${course.id}`, record: course, schema: headCountSchema });
  const { control } = editor.form;

  const [submit, isSaving] = useSave(editor, async ({ id, changes, seen, updatedAt }) => {
    await announceSaved(save('saveHeadCount', { ...changes, id, updatedAt, seen }));
    onClose();
  });

  return (
    <EditorSheet editor={editor} title={t('headCount.title')} isSaving={isSaving} onSubmit={submit} onClose={onClose}>
      <Text tone="quiet">{t('headCount.hint')}</Text>
      <Grid wideColumns={2}>
        {HEAD_COUNT_FIELDS.map((name) => (
          <FormField key={name} control={control} name={name} label={t(`headCount.${name}`)} keypad="numeric" />
        ))}
      </Grid>
    </EditorSheet>
  );
};

export default HeadCountSheet;
