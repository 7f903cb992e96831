import { useState } from 'react';
import { useDownload } from '../../hooks/useDownload';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import { ActionRow, Loaded, OptionList, Sheet, useLanguage } from '../ui';

// Downloads the undertaking of one student picked from the roll.
const OneUndertakingRow = ({ courseId, lang }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const roll = useRead('/courses/:id/enrollments', { id: courseId });
  const [download, isDownloading] = useDownload();
  const [isPicking, setPicking] = useState(false);
  const title = t('paper.oneUndertaking');

  const optionOf = (student) => ({
    value: student.studentId,
    label: student.fullName,
    note: identityOf(reference, format, student),
  });

  const pick = (studentId) => {
    setPicking(false);
    download(`/courses/${courseId}/undertakings.pdf`, { lang, studentId });
  };

  return (
    <>
      <ActionRow icon="person-outline" title={title} loading={isDownloading} onPress={() => setPicking(true)} />
      <Sheet visible={isPicking} tall scroll={false} title={title} onClose={() => setPicking(false)}>
        <Loaded query={roll}>
          {({ items }) => <OptionList options={items.map(optionOf)} selected={[]} onPick={pick} />}
        </Loaded>
      </Sheet>
    </>
  );
};

export default OneUndertakingRow;
