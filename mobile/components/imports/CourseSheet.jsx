import { freeSeats } from '../courses/enrollments';
import CourseOptions from '../filters/CourseOptions';
import { OptionRow, Sheet, useLanguage } from '../ui';

// The course that everyone in the file joins, whether they are new or already in the register.
const CourseSheet = ({ flow: { preview, adjust }, title, onClose }) => {
  const { t } = useLanguage();

  const pick = (courseId) => {
    onClose();
    adjust({ courseId });
  };

  return (
    <Sheet tall title={title} scroll={false} onClose={onClose}>
      <CourseOptions
        filters={{ archived: false }}
        value={preview.courseId}
        header={<OptionRow label={t('imports.course.none')} checked={!preview.courseId} onPress={() => pick(null)} />}
        detailOf={(course) => t('imports.course.free', { free: freeSeats(course) })}
        onPick={pick}
      />
    </Sheet>
  );
};

export default CourseSheet;
