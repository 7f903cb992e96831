import { Stack } from 'expo-router';

// The screens that come before the register.
const EntryStack = () => <Stack screenOptions={{ headerShown: false }} />;

export default EntryStack;
