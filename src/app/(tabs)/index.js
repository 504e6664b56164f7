import { DiscoverScreen } from '../../features/discover/index.js';

export default function DiscoverRoute() {
  return <DiscoverScreen />;
}
