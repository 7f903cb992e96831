import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../../config/theme';
import { afterPaint } from '../../../services/afterPaint';

const RevealContext = createContext(() => {});

/**
 * Gives `reveal(ref)`, which scrolls that view to the top of the ScrollArea around it.
 * It is held there, whatever appears above it, until `reveal(null)`.
 */
export const useReveal = () => use(RevealContext);

// The scrolling body of a screen or sheet.
const ScrollArea = ({ children, ...props }) => {
  const scroller = useRef(null);
  const held = useRef(null);

  const scrollToHeld = useCallback(() => {
    const scrollTo = (_left, top) => scroller.current?.scrollTo({ y: Math.max(top - space.lg, 0), animated: false });
    held.current?.current?.measureLayout(scroller.current.getInnerViewRef(), scrollTo);
  }, []);

  const reveal = useCallback(
    (view) => {
      held.current = view;
      if (view) afterPaint(scrollToHeld);
    },
    [scrollToHeld],
  );

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onContentSizeChange={scrollToHeld} {...props}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
};

export default ScrollArea;
