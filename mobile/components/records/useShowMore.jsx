import { useState } from 'react';
import { Button, useLanguage } from '../ui';

/**
 * Gives `[shown, button]`: the first of `items`, and while some are left, the button that shows `step` more.
 * A list that is not yet read whole gives its `total`, and reads on in `onMore`.
 */
export const useShowMore = (items, atFirst, { step = 50, total = items.length, onMore } = {}) => {
  const { t, format } = useLanguage();
  const [limit, setLimit] = useState(atFirst);

  const showMore = () => {
    setLimit(limit + step);
    onMore?.();
  };

  const button = total > limit && (
    <Button
      variant="text"
      icon="chevron-down"
      label={t('actions.showMore', { number: format.number(total - limit) })}
      onPress={showMore}
    />
  );
  return [items.slice(0, limit), button];
};
