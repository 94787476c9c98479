import { Redirect } from 'expo-router';
import { useCurrentUser } from '../src/hooks/use-session';

export default function NotFoundScreen() {
  return <Redirect href={useCurrentUser() ? '/' : '/sign-in'} />;
}
