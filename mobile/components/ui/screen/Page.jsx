import { View } from 'react-native';

// The outermost view of a route. Only a browser has a use for its `title`.
const Page = ({ style, children }) => <View style={style}>{children}</View>;

export default Page;
