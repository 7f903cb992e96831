import { ProgressBar, Spinner, useLanguage } from '../ui';
import Stage from './Stage';

// While the file travels, then while the server works on it.
const ImportProgress = ({ flow: { file, progress, isImporting } }) => {
  const { t } = useLanguage();
  const isSending = progress !== null && progress < 1;
  const title = t(isSending ? 'imports.sending' : `imports.${isImporting ? 'importing' : 'checking'}`);

  return (
    <Stage icon="push-outline" title={title} message={file.name}>
      {isSending ? <ProgressBar value={progress} label={title} /> : <Spinner />}
    </Stage>
  );
};

export default ImportProgress;
