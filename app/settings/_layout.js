import { AppStack } from '../../src/components/app/AppStack';

export default function SettingsLayout() {
  return <AppStack />;
}
