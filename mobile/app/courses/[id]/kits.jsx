import CourseTask from '../../../components/courses/CourseTask';
import CourseKits from '../../../components/kits/CourseKits';
import { useKitQueries } from '../../../components/kits/useKitQueries';
import { useLanguage } from '../../../components/ui';

// What a course has handed out.
const KitsScreen = () => {
  const { t } = useLanguage();
  const { id, queries } = useKitQueries();
  const frame = { title: t('kits.title'), back: `/courses/${id}`, width: 'form' };
  return <CourseTask key={id} readable as={CourseKits} frame={frame} queries={queries} />;
};

export default KitsScreen;
