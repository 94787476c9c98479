import { Stack } from 'expo-router';

export default function VaultLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
