// A browser shrinks the page for its keyboard, so nothing needs measuring.
export { Box as default } from './elements';
