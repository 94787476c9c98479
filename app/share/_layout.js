import { AppStack } from '../../src/components/app/AppStack';

export default function ShareLayout() {
  return <AppStack />;
}
