import ImportScreen from '../../components/imports/ImportScreen';

// Brings in states, departments, municipalities and villages from a spreadsheet.
const ImportPlacesScreen = () => <ImportScreen kind="regions" permission="administer" listRoute="/settings/regions" />;

export default ImportPlacesScreen;
