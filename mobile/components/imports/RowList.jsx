import { ROWS_LISTED } from '../../../common/rules/imports.js';
import { useShowMore } from '../records/useShowMore';
import { Rows } from '../ui';
import FileRow from './FileRow';

const SHOWN_AT_FIRST = 5;
const STEP = 50;

// A card of the file's rows. Of `count` in all, a preview has only the first, and is asked for more as they are wanted.
const RowList = ({ flow: { options, adjust }, rows, count, onOpen, children, ...card }) => {
  const onMore = () => {
    if (count > rows.length && shown.length + STEP > rows.length)
      adjust({ listed: 3 * (options.listed ?? ROWS_LISTED) });
  };
  const [shown, showMore] = useShowMore(rows, SHOWN_AT_FIRST, { step: STEP, total: count, onMore });

  return (
    <Rows {...card}>
      {children}
      {shown.map((entry) => (
        <FileRow key={entry.row} entry={entry} onPress={onOpen && (() => onOpen(entry.row))} />
      ))}
      {showMore}
    </Rows>
  );
};

export default RowList;
