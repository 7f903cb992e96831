import { useState } from 'react';
import { Button, describeError, Fact, Notice, useLanguage } from '../ui';
import CellFields from './CellFields';
import { choosing, correcting } from './decisions';
import OptionsSheet from './OptionsSheet';
import RowChoice from './RowChoice';

// One row of a preview: its cells, to be corrected, and what is to become of it.
const RowSheet = ({ flow, entry, onClose }) => {
  const { t, format } = useLanguage();
  const [typed, setTyped] = useState({});
  const { options, error, adjust } = flow;
  const { row, cells, problems = [], isCorrected } = entry;

  // A choice is tried at once, since it decides what the row is compared with.
  const apply = (changes) => {
    adjust({ ...correcting(options, row, typed), ...changes });
    setTyped({});
  };
  const corrections = options.corrections.filter((correction) => correction.row === row);
  const texts = {
    ...entry.texts,
    ...Object.fromEntries(corrections.map(({ field, text }) => [field, text])),
    ...typed,
  };
  const choice = (
    <RowChoice flow={flow} entry={entry} onChoose={(chosen) => apply(choosing(options, { row }, chosen))} />
  );
  // Whichever needs the user comes first, and stays there while the sheet is open.
  const [isMending] = useState(problems.length > 0 && !entry.match);

  return (
    <OptionsSheet title={t('imports.row', { row })} onApply={Object.keys(typed).length > 0 && apply} onClose={onClose}>
      {error && <Notice tone="danger" message={describeError(error)} />}
      {problems
        .filter(({ field, holderId }) => !field || holderId)
        .map(({ message }) => (
          <Notice key={message} tone="danger" message={message} />
        ))}
      {!isMending && choice}
      <CellFields
        kind={flow.kind}
        texts={texts}
        problems={problems.filter(({ field }) => !(field in typed))}
        onChange={(changed) => setTyped({ ...typed, ...changed })}
      />
      {isMending && choice}
      <Fact label={t('imports.mend.inFile')} value={format.parts(...cells)} />
      {isCorrected && (
        <Button variant="text" label={t('imports.mend.forget')} onPress={() => apply(correcting(options, row, null))} />
      )}
    </OptionsSheet>
  );
};

export default RowSheet;
