import { useState } from 'react';
import { Button, Rows, useLanguage } from '../ui';

const [SHOWN_AT_FIRST, SHOWN_NEXT] = [5, 50];

// A card of rows that starts with a few of `items` and grows on request. `children` come first.
const LongRows = ({ items, renderItem, children, ...card }) => {
  const { t, format } = useLanguage();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  return (
    <Rows {...card}>
      {children}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="text"
          label={t('imports.showMore', { number: format.number(items.length - shown) })}
          onPress={() => setShown(shown + SHOWN_NEXT)}
        />
      )}
    </Rows>
  );
};

export default LongRows;
