import { AppTabs } from '../../features/shell/index.js';

export default function TabsLayout() {
  return <AppTabs />;
}
