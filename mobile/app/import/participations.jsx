import ImportScreen from '../../components/imports/ImportScreen';

// Brings in past courses from a spreadsheet.
const ImportParticipationsScreen = () => <ImportScreen kind="participations" permission="edit" listRoute="/courses" />;

export default ImportParticipationsScreen;
