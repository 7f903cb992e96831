import { useDomStyle } from './useDomStyle';

// A View or Text is ready for gestures and measuring, which most never use, and takes several times as long to render.
// These take a style and content only. Their classes are in index.html.

export const Box = ({ style, children }) => <div {...useDomStyle('box', style)}>{children}</div>;

export const PlainText = ({ 'aria-hidden': isHidden, style, children }) => (
  <span dir="auto" aria-hidden={isHidden} {...useDomStyle('text', style)}>
    {children}
  </span>
);
