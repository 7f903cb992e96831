import RequirePermission from '../../../../components/accounts/RequirePermission';
import CourseAssignment from '../../../../components/projects/CourseAssignment';
import RecordAtAddress from '../../../../components/records/RecordAtAddress';

// Chooses a project's courses.
const ProjectCoursesScreen = () => (
  <RequirePermission permission="administer">
    <RecordAtAddress section="projects" title="projects.courses.title" back="/reports">
      {(project) => <CourseAssignment project={project} />}
    </RecordAtAddress>
  </RequirePermission>
);

export default ProjectCoursesScreen;
