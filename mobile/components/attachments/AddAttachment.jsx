import { useState } from 'react';
import { ATTACHMENT_KINDS } from '../../../common/records/courses.js';
import { isCalendarDate } from '../../../common/rules/dates.js';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { forgetRecoveredPhoto, useRecoveredPhoto } from '../../stores/photoStore';
import UploadSheet from '../documents/UploadSheet';
import { useFileUpload } from '../documents/useFileUpload';
import { ChoiceField, DateField, notify, useLanguage } from '../ui';

// While it `isOpen`, asks what a course's new attachment is, starting from the `suggested` kind and date, and takes its file.
const AddAttachment = ({ course, suggested, isOpen, onClose }) => {
  const { t } = useLanguage();
  const today = useToday();
  const hasItems = useReference().items.length > 0;
  const { id: courseId, startDate, endDate } = course;
  const slot = `/courses/${courseId}/attachments`;
  const hasRecovered = useRecoveredPhoto((photo) => photo.slot === slot);
  const [, nearestDay] = [startDate, today, endDate].sort();
  const [kind, setKind] = useState(ATTACHMENT_KINDS.includes(suggested.kind) ? suggested.kind : 'signedSheet');
  const [date, setDate] = useState(suggested.sessionDate || nearestDay);

  const upload = useFileUpload(({ isKept }) => {
    close();
    notify.success(t(isKept ? 'files.kept' : 'attachments.saved'));
  });
  const close = () => {
    upload.forgetFault();
    if (hasRecovered) forgetRecoveredPhoto();
    onClose();
  };
  if (!isOpen && !upload.fault) return null;

  const kinds = ATTACHMENT_KINDS.filter((value) => value !== 'handoverList' || hasItems);
  const isDated = kind === 'signedSheet';
  const sessionDate = isDated ? date : null;
  const hasWrongDate = isDated && !(date && isCalendarDate(date) && date >= startDate && date <= endDate);
  const target = {
    write: ['addAttachment', { courseId, kind, sessionDate }],
    slot,
    path: `${slot}?kind=${kind}&sessionDate=${sessionDate ?? ''}`,
  };
  const choose = (source) => !hasWrongDate && upload.choose(source, target);

  return (
    <UploadSheet
      title={t('attachments.add')}
      upload={{ ...upload, choose }}
      hasRecovered={hasRecovered}
      onClose={close}
    >
      <ChoiceField
        label={t('field.kind')}
        value={kind}
        options={kinds.map((value) => ({ value, label: t(`attachmentKind.${value}`) }))}
        onChange={setKind}
      />
      {isDated && (
        <DateField
          label={t('field.sessionDate')}
          value={date}
          min={startDate}
          max={endDate}
          error={hasWrongDate ? t('errors.session_outside_course') : undefined}
          onChange={setDate}
        />
      )}
    </UploadSheet>
  );
};

export default AddAttachment;
