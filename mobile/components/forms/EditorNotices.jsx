import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { useFieldWords } from '../records/fieldWords';
import { Notice, useLanguage, useReveal } from '../ui';
import DraftNotice from './DraftNotice';
import { withoutPasswords } from './inputs';

const UpdatedElsewhere = ({ editor: { table, shown, theirs } }) => {
  const { t } = useLanguage();
  const { labelOf, wordsFor } = useFieldWords(table);
  const reveal = useReveal();
  const notice = useRef(null);
  useEffect(() => reveal(notice), [reveal, theirs]);

  const lines = theirs.map((name) => t('forms.theirs', { field: labelOf(name), value: wordsFor(name, shown) }));
  return (
    <View ref={notice} collapsable={false}>
      <Notice
        tone="warning"
        title={t('errors.updated_elsewhere')}
        message={[t('forms.changedMeanwhile'), ...lines].join('\n• ')}
      />
    </View>
  );
};

// Keeps an editor's draft, and says when one was brought back or the record has changed. Only it is drawn on each key.
const EditorNotices = ({ editor }) => {
  const { control, formState } = editor.form;
  const values = useWatch({ control });

  useDraft(editor.draft, {
    isDirty: editor.isDirty,
    value: {
      values: withoutPasswords(values),
      opened: withoutPasswords(formState.defaultValues),
      newId: editor.isNew ? editor.id : undefined,
    },
    onRestore: editor.restore,
  });

  return (
    <>
      {editor.isRestored && <DraftNotice onStartOver={editor.startOver} />}
      {editor.theirs && <UpdatedElsewhere editor={editor} />}
    </>
  );
};

export default EditorNotices;
