import { useState } from 'react';
import { ActionRow, useLanguage } from '../ui';
import PaperSheet from './PaperSheet';

// The course screen's way to the sign-in sheet and the undertakings.
const CoursePaperRow = ({ course }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionRow icon="print-outline" title={t('paper.title')} onPress={() => setOpen(true)} />
      {isOpen && <PaperSheet course={course} onClose={() => setOpen(false)} />}
    </>
  );
};

export default CoursePaperRow;
