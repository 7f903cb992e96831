import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import StudentPeek from '../duplicates/StudentPeek';
import { ActionRow, Badge, Notice, useLanguage } from '../ui';
import LongRows from './LongRows';

// The new rows that resemble a registered student, or an earlier row of the file.
const LikelyRows = ({ rows }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [openId, setOpenId] = useState(null);
  if (rows.length === 0) return null;

  const renderRow = ({ row, name, match }) => (
    <ActionRow
      key={row}
      title={name}
      note={[
        t('duplicates.resembles', { name: match.fullName }),
        match.id ? identityOf(reference, format, match) : t('imports.row', match),
      ].join('\n')}
      end={<Badge label={t('imports.row', { row })} />}
      onPress={match.id && (() => setOpenId(match.id))}
    />
  );

  return (
    <>
      <LongRows items={rows} renderItem={renderRow}>
        <Notice
          tone="warning"
          icon="people-outline"
          title={t('duplicates.likelyRows', { number: format.number(rows.length) })}
          message={t('duplicates.likelyRowsNote')}
          style={{ borderRadius: 0 }}
        />
      </LongRows>
      {openId && <StudentPeek id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
};

export default LikelyRows;
