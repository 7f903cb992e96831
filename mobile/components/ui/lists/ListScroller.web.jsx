import { memo, startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Tells whether `element` is within so many `screens` of its list's view, now and at each change. Gives `stop`. */
const watchNearness = (element, screens, onChange) => {
  const bounds = { root: element.closest('[data-list]'), rootMargin: `${screens * 100}% 0px` };
  const watcher = new IntersectionObserver((changes) => onChange(changes.at(-1)), bounds);
  watcher.observe(element);
  return () => watcher.disconnect();
};

const Row = ({ item, index, renderItem }) => <View>{renderItem({ item, index })}</View>;
const MemoRow = memo(Row);

// Some rows, which leave a gap of their height while they are far out of sight and don't hold the focus.
const Batch = ({ drawRows }) => {
  const batch = useRef(null);
  const [gap, setGap] = useState(0);

  useEffect(
    () =>
      watchNearness(batch.current, 2, ({ isIntersecting, target, boundingClientRect }) =>
        setGap(isIntersecting || target.matches(':focus-within') ? 0 : boundingClientRect.height),
      ),
    [],
  );

  return (
    <div ref={batch} style={{ contain: 'layout', height: gap || 'auto' }}>
      {gap === 0 && drawRows()}
    </div>
  );
};

// Scrolls a LongList, adding a `screenful` of rows whenever its end is near, or at once to have `rowsNeeded`.
// In a browser, FlatList renders far more, and a fast scroll can leave it stuck short of the end.
const ListScroller = ({
  ref,
  data,
  renderItem,
  keyExtractor,
  screenful,
  rowsNeeded = 0,
  header,
  empty,
  footer,
  onEndReached,
  ...props
}) => {
  const view = useRef(null);
  const end = useRef(null);
  const [limit, setLimit] = useState(screenful);
  if (limit < rowsNeeded) setLimit(limit + screenful);
  const isWhole = limit >= data.length;
  useImperativeHandle(
    ref,
    () => ({ scrollToOffset: ({ offset }) => view.current.scrollTo({ y: offset, animated: false }) }),
    [],
  );

  // Each render watches anew, since an end that stays near is reported only once.
  useEffect(() => {
    const extend = isWhole ? onEndReached : () => startTransition(() => setLimit(limit + screenful));
    if (extend) return watchNearness(end.current, 1, ({ isIntersecting }) => isIntersecting && extend());
  });

  const starts = Array.from({ length: Math.ceil(Math.min(limit, data.length) / screenful) }, (_, n) => n * screenful);
  const rowsFrom = (start) =>
    data.slice(start, start + screenful).map((item, place) => {
      const index = start + place;
      return <MemoRow key={keyExtractor(item, index)} item={item} index={index} renderItem={renderItem} />;
    });

  return (
    <ScrollView {...props} ref={view} dataSet={{ list: '' }}>
      {header}
      {data.length === 0 && empty}
      <div>
        {starts.map((start) => (
          <Batch key={start} drawRows={() => rowsFrom(start)} />
        ))}
      </div>
      {isWhole && footer}
      <div ref={end} />
    </ScrollView>
  );
};

export default ListScroller;
