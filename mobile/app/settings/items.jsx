import ReferenceScreen from '../../components/reference/ReferenceScreen';

// The items that a course can hand out.
const ItemsScreen = () => <ReferenceScreen table="items" />;

export default ItemsScreen;
