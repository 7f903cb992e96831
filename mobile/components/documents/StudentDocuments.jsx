import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { Rows, useLanguage } from '../ui';
import DocumentSlot from './DocumentSlot';

// A student's undertaking and certificate.
const StudentDocuments = ({ student }) => {
  const { t } = useLanguage();
  return (
    <Rows title={t('field.documents')}>
      {DOCUMENT_KINDS.map((kind) => (
        <DocumentSlot
          key={kind}
          kind={kind}
          studentId={student.id}
          stored={student.documents.find((stored) => stored.kind === kind)}
        />
      ))}
    </Rows>
  );
};

export default StudentDocuments;
