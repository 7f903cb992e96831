import { router } from 'expo-router';
import { ActionRow, Badge, useLanguage } from '../ui';
import LongRows from './LongRows';

// What undoing an import had to leave in the register, and why.
const KeptRecords = ({ past: { kind, kept }, onLeave }) => {
  const { t } = useLanguage();
  if (kept.length === 0) return null;

  const open = (id) => {
    onLeave?.();
    router.push(`/students/${id}`);
  };
  const renderRecord = ({ id, name, reason }) => (
    <ActionRow
      key={id}
      title={name}
      end={<Badge label={t(`imports.undo.${reason}`)} />}
      onPress={kind === 'students' ? () => open(id) : undefined}
    />
  );

  return <LongRows title={t('imports.undo.kept')} items={kept} renderItem={renderRecord} />;
};

export default KeptRecords;
