import { useDomStyle } from './useDomStyle';

// A View, Text or ScrollView is ready for gestures and measuring, which most never use, and takes several times as long
// to render. These pass on roles and ARIA props, and drop those that only a phone reads. Their classes are in index.html.

export const Box = ({ accessible, testID, style, ...props }) => (
  <div data-testid={testID} {...props} {...useDomStyle('box', style)} />
);

const TEXT_CLASSES = ['text', 'text one-line', 'text two-lines'];

export const PlainText = ({
  adjustsFontSizeToFit,
  allowFontScaling,
  maxFontSizeMultiplier,
  selectable,
  numberOfLines = 0,
  style,
  ...props
}) => <span dir="auto" {...props} {...useDomStyle(TEXT_CLASSES[numberOfLines], style)} />;

export const Scroller = ({
  keyboardShouldPersistTaps,
  refreshControl,
  contentContainerStyle,
  style,
  children,
  ...props
}) => (
  <div {...props} {...useDomStyle('box scroller', style)}>
    <Box style={contentContainerStyle}>{children}</Box>
  </div>
);
