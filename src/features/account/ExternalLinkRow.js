import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { Icon, ListRow } from '../../components/index.js';
import { useOpenUrl } from '../auth/index.js';

export function ExternalLinkRow({ url, ...rowProps }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ArrowUpRight} color="inputBorder" />}
      onPress={() => openUrl(url)}
      {...rowProps}
    />
  );
}
