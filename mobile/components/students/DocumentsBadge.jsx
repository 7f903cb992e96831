import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { Badge, useLanguage } from '../ui';

// Whether a student's file holds both documents, and if it holds only one, which is missing.
const DocumentsBadge = ({ kinds }) => {
  const { t } = useLanguage();
  const missing = DOCUMENT_KINDS.find((kind) => !kinds.includes(kind));
  if (kinds.length === 0) return <Badge label={t('students.documents.none')} />;
  return <Badge tone={missing ? 'warning' : 'success'} label={t(`students.documents.${missing ?? 'complete'}`)} />;
};

export default DocumentsBadge;
