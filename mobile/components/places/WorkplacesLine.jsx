import { useReference } from '../../hooks/useReference';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { Text, useLanguage } from '../ui';

// Goes above a limited user's figures, so that they don't pass for the whole programme's.
const WorkplacesLine = () => {
  const { t, format } = useLanguage();
  const names = useWorkplaces().map(useReference().nameOf);
  if (names.length === 0) return null;
  return (
    <Text variant="note" tone="quiet">
      {t('access.figuresOf', { places: format.parts(...names) || '…' })}
    </Text>
  );
};

export default WorkplacesLine;
