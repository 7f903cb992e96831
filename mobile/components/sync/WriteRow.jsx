import { useState } from 'react';
import { carriesFile } from '../../services/offline/queue/parts.js';
import PreviewSheet from '../documents/PreviewSheet';
import { ActionRow, useLanguage } from '../ui';
import { describeKind, describeWrite } from './describeWrite';

// A queued write. One that holds a file opens it.
const WriteRow = ({ write }) => {
  const wording = useLanguage();
  const [isViewing, setViewing] = useState(false);
  const opening = carriesFile(write) && { arrow: 'eye-outline', onPress: () => setViewing(true) };

  return (
    <>
      <ActionRow {...describeWrite(write, wording)} {...opening} />
      {isViewing && (
        <PreviewSheet title={describeKind(write, wording.t)} stored={write.input} onClose={() => setViewing(false)} />
      )}
    </>
  );
};

export default WriteRow;
