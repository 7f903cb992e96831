import { useState } from 'react';
import { Button, useLanguage } from '../ui';

/** Gives `[shown, button]`: the first of `items`, and while some are left, the button that shows `step` more. */
export const useShowMore = (items, atFirst, step = 50) => {
  const { t, format } = useLanguage();
  const [limit, setLimit] = useState(atFirst);
  const button = items.length > limit && (
    <Button
      variant="text"
      label={t('actions.showMore', { number: format.number(items.length - limit) })}
      onPress={() => setLimit(limit + step)}
    />
  );
  return [items.slice(0, limit), button];
};
