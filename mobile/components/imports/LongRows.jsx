import { useShowMore } from '../records/useShowMore';
import { Rows } from '../ui';

const SHOWN_AT_FIRST = 5;

// A card of rows that starts with a few of `items` and grows on request. `children` come first.
const LongRows = ({ items, renderItem, children, ...card }) => {
  const [shown, showMore] = useShowMore(items, SHOWN_AT_FIRST);

  return (
    <Rows {...card}>
      {children}
      {shown.map(renderItem)}
      {showMore}
    </Rows>
  );
};

export default LongRows;
