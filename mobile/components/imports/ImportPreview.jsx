import { useMemo, useState } from 'react';
import { ActionRow, Columns, describeError, IconButton, Notice, Rows, useIsWide, useLanguage } from '../ui';
import Adjustments from './Adjustments';
import Figures from './Figures';
import GroupChoices from './GroupChoices';
import MissingColumns from './MissingColumns';
import Notices from './Notices';
import NoticeSheet from './NoticeSheet';
import PastCourses from './PastCourses';
import PastImportSheet from './PastImportSheet';
import RowGroup from './RowGroup';
import { groupRows, rowsOf } from './rowGroups';
import RowSheet from './RowSheet';
import RowTabs from './RowTabs';
import UnknownValues from './UnknownValues';

/** The adjustment that changes what a notice tells of. Any other notice opens its rows. */
const adjustmentFor = ({ code, columns, rows }) => {
  if (columns) return 'columns';
  if (code.startsWith('course_')) return 'course';
  return !rows || /^read_as_(dmy|mdy)/.test(code) ? 'reading' : null;
};

// What importing the file would do, and the means to change that.
const ImportPreview = ({ flow }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const [openRow, setOpenRow] = useState(null);
  const { kind, file, options, preview, error, choose, adjust } = flow;
  const { enrolled, freeSeats, layout, earlierId } = preview;
  const isComplete = layout.missing.length === 0;
  const rows = useMemo(() => rowsOf(preview, options), [preview, options]);
  const groups = groupRows(rows, preview.groups);
  const likely = groups.find(({ reason }) => reason === 'likely');

  // On a phone they come first, or Import could be pressed without their being seen.
  const notices = (
    <Notices notices={preview.notices} onOpen={(notice) => setOpenSheet(adjustmentFor(notice) ?? notice.code)} />
  );
  const openNotice = preview.notices.find(({ code }) => code === openSheet);
  const entry = rows.find(({ row }) => row === openRow);
  const rowSheet = entry && <RowSheet flow={flow} entry={entry} onClose={() => setOpenRow(null)} />;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {error && (
        <Notice tone="danger" message={describeError(error)} action={{ label: t('actions.retry'), onPress: adjust }} />
      )}
      {earlierId && (
        <Notice
          message={t('imports.importedBefore')}
          action={{ label: t('imports.seeResult'), onPress: () => setOpenSheet('earlier') }}
        />
      )}
      <Rows>
        <ActionRow
          icon="document-text-outline"
          title={file.name}
          note={t('imports.previewNote')}
          controls={<IconButton icon="swap-horizontal-outline" label={t('imports.chooseAnother')} onPress={choose} />}
        />
        {isComplete && <Figures kind={kind} answer={preview} createdLabel={t('imports.toAdd')} />}
      </Rows>
      {!isWide && notices}
      <Columns
        ratio={1.6}
        start={
          isComplete ? (
            <>
              <UnknownValues flow={flow} />
              {likely && <RowGroup flow={flow} group={likely} onOpen={setOpenRow} />}
              <PastCourses preview={preview} />
              <RowTabs
                flow={flow}
                groups={groups.filter((group) => group !== likely)}
                columns={layout.columns}
                onOpen={setOpenRow}
                onOpenColumns={() => setOpenSheet('columns')}
              />
            </>
          ) : (
            <MissingColumns flow={flow} onOpen={setOpenSheet} />
          )
        }
        end={
          <>
            {isWide && notices}
            <GroupChoices flow={flow} />
            <Adjustments flow={flow} openSheet={openSheet} onOpen={setOpenSheet} />
            {enrolled > freeSeats && (
              <Notice
                tone="danger"
                title={t('errors.course_full')}
                message={t('imports.course.seats', { needed: format.number(enrolled), free: freeSeats })}
              />
            )}
          </>
        }
      />
      {openSheet === 'earlier' && earlierId && (
        <PastImportSheet id={earlierId} kind={kind} fileName={file.name} onUndone={adjust} onClose={closeSheet} />
      )}
      {openNotice ? (
        <NoticeSheet flow={flow} notice={openNotice} rows={rows} onOpen={setOpenRow} onClose={closeSheet}>
          {rowSheet}
        </NoticeSheet>
      ) : (
        rowSheet
      )}
    </>
  );
};

export default ImportPreview;
