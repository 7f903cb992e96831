import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../../config/theme';
import { afterPaint } from '../../../services/afterPaint';

const RevealContext = createContext(() => {});

/** Gives `reveal(ref)`, which scrolls that view to the top of the ScrollArea around it, once it is drawn. */
export const useReveal = () => use(RevealContext);

// The scrolling body of a screen or sheet.
const ScrollArea = ({ children, ...props }) => {
  const scroller = useRef(null);
  const content = useRef(null);

  const reveal = useCallback((view) => {
    const scrollTo = (_left, top) => scroller.current?.scrollTo({ y: Math.max(top - space.lg, 0), animated: false });
    afterPaint(() => view.current?.measureLayout(content.current, scrollTo));
  }, []);

  return (
    <ScrollView ref={scroller} innerViewRef={content} keyboardShouldPersistTaps="handled" {...props}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
};

export default ScrollArea;
