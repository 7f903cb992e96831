import { useState } from 'react';
import { ActionRow, Columns, describeError, IconButton, Notice, Rows, useIsWide, useLanguage } from '../ui';
import Adjustments from './Adjustments';
import Figures from './Figures';
import LikelyRows from './LikelyRows';
import MissingColumns from './MissingColumns';
import Notices from './Notices';
import RowTabs from './RowTabs';
import UnknownValues from './UnknownValues';

// What importing the file would do, and the means to change that.
const ImportPreview = ({ flow }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const { kind, file, preview, error, choose, adjust } = flow;
  const { enrolled, freeSeats, layout } = preview;
  const isComplete = layout.missing.length === 0;
  // On a phone they come first, or Import could be pressed without their being seen.
  const notices = <Notices notices={preview.notices} />;

  return (
    <>
      {error && (
        <Notice tone="danger" message={describeError(error)} action={{ label: t('actions.retry'), onPress: adjust }} />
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
              <LikelyRows rows={preview.likely} />
              <RowTabs flow={flow} answer={preview} />
            </>
          ) : (
            <MissingColumns flow={flow} onOpen={setOpenSheet} />
          )
        }
        end={
          <>
            {isWide && notices}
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
    </>
  );
};

export default ImportPreview;
