import { useEffect, useId } from 'react';
import { pileSheet, useDialogs } from '../../../stores/dialogStore';
import Overlays from './Overlays';
import Panel from './Panel';

// A bottom sheet on a phone and a dialog at desk width. To open one above another, put it inside: iOS needs that.
const Sheet = ({ visible = true, ...panel }) => {
  const id = useId();
  const isCovered = useDialogs(
    ({ sheets, question }) => sheets.includes(id) && (sheets.at(-1) !== id || Boolean(question)),
  );

  useEffect(() => {
    if (visible) return pileSheet(id);
  }, [id, visible]);

  return visible ? <Panel ruled {...panel} isCovered={isCovered} above={<Overlays sheetId={id} />} /> : null;
};

export default Sheet;
