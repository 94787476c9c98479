import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../src/components/common/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="messages" />
      <Tabs.Screen name="sharing" />
      <Tabs.Screen name="shared" />
    </Tabs>
  );
}
