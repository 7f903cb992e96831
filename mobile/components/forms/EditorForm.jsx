import { Form } from '../ui';
import EditorNotices from './EditorNotices';

// The Form of a `useEditor`.
const EditorForm = ({ editor, onSubmit, children }) => (
  <Form onSubmit={onSubmit}>
    <EditorNotices editor={editor} />
    {children}
  </Form>
);

export default EditorForm;
