import { Children } from 'react';
import { FilterBar, PillRow, useIsWide } from '../ui';

// A FilterBar whose pills, on a phone, wrap once one is set, so that none narrows the list from out of sight.
const ListFilters = ({ search, children }) => {
  const wraps = !useIsWide() && Children.toArray(children).some((pill) => pill.props.value);
  return (
    <>
      <FilterBar search={{ maxLength: 100, ...search }}>{!wraps && children}</FilterBar>
      {wraps && <PillRow wrap>{children}</PillRow>}
    </>
  );
};

export default ListFilters;
