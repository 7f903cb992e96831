import { radius } from '../../config/theme';
import PdfElsewhere from './PdfElsewhere';

const FRAME = { flex: 1, border: 0, borderRadius: radius.control };

// The browser's own PDF viewer, which browsers on phones do not have.
const PdfPreview = ({ uri, title }) =>
  navigator.pdfViewerEnabled ? (
    <iframe title={title} src={`${uri}#toolbar=0&view=FitH`} style={FRAME} />
  ) : (
    <PdfElsewhere />
  );

export default PdfPreview;
