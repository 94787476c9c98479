import { Stack } from 'expo-router';
import { AppStack } from '../../src/components/app/AppStack';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout() {
  return (
    <AppStack>
      <Stack.Screen name="sign-in" />
    </AppStack>
  );
}
