import { useState } from 'react';
import DownloadRow from '../documents/DownloadRow';
import NeedsConnection from '../sync/NeedsConnection';
import { ChoiceField, Rows, Sheet, useLanguage } from '../ui';
import { languageOptions } from '../certificates/languageOptions';
import OneUndertakingRow from './OneUndertakingRow';

// What to print before going to the village, in the language that is read there.
const PaperSheet = ({ course, onClose }) => {
  const { t, language } = useLanguage();
  const [lang, setLang] = useState(language);
  const hasStudents = course.enrolledCount > 0;

  return (
    <Sheet title={t('paper.title')} onClose={onClose}>
      <NeedsConnection />
      <ChoiceField label={t('paper.language')} options={languageOptions(t)} value={lang} onChange={setLang} />
      <Rows>
        <DownloadRow
          icon="list-outline"
          title={t('paper.signInSheet')}
          note={t('paper.signInHint')}
          url={`/courses/${course.id}/sign-in-sheet.pdf`}
          params={{ lang }}
        />
        <DownloadRow
          icon="documents-outline"
          title={t('paper.undertakings')}
          note={t(hasStudents ? 'paper.undertakingsHint' : 'errors.nobody_enrolled')}
          disabled={!hasStudents}
          url={`/courses/${course.id}/undertakings.pdf`}
          params={{ lang }}
        />
        {hasStudents && <OneUndertakingRow courseId={course.id} lang={lang} />}
      </Rows>
    </Sheet>
  );
};

export default PaperSheet;
