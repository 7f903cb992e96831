import { MAX_PAGE_SIZE } from '../../../common/rules/filters.js';
import { useRead } from '../../hooks/useRead';
import { Loaded, OptionList, Sheet, useLanguage } from '../ui';
import { isSearchable } from '../ui/OptionList';

// The course that everyone in the file joins, whether they are new or already in the register.
const CourseSheet = ({ flow: { options, adjust }, title, onClose }) => {
  const { t, format } = useLanguage();
  const query = useRead('/courses', { archived: false, pageSize: MAX_PAGE_SIZE });

  const asOption = (course) => ({
    value: course.id,
    label: course.title,
    note: format.parts(
      format.dateRange(course.startDate, course.endDate),
      t('imports.course.free', { free: course.capacity - course.enrolledCount }),
    ),
  });
  const pick = (courseId) => {
    onClose();
    adjust({ courseId });
  };

  return (
    <Sheet title={title} scroll={false} tall={isSearchable(query.data?.items ?? [])} onClose={onClose}>
      <Loaded query={query}>
        {({ items }) => (
          <OptionList
            options={[{ value: null, label: t('imports.course.none') }, ...items.map(asOption)]}
            selected={[options.courseId ?? null]}
            onPick={pick}
          />
        )}
      </Loaded>
    </Sheet>
  );
};

export default CourseSheet;
