import ImportScreen from '../../components/imports/ImportScreen';

// Brings in students from a spreadsheet.
const ImportStudentsScreen = () => <ImportScreen kind="students" permission="edit" listRoute="/students" />;

export default ImportStudentsScreen;
