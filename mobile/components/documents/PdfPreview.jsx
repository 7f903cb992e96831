export { default } from './PdfElsewhere';
