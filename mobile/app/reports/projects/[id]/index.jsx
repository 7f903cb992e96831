import ProjectProgress from '../../../../components/projects/ProjectProgress';
import RecordAtAddress from '../../../../components/records/RecordAtAddress';

// Shows a project's progress.
const ProjectScreen = () => (
  <RecordAtAddress section="projects" title="projects.progress" back="/reports">
    {(project) => <ProjectProgress project={project} />}
  </RecordAtAddress>
);

export default ProjectScreen;
