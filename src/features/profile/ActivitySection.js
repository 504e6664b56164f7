import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/index.js';

const LINKS = [
  { name: 'saved', href: '/saved', icon: Heart },
  { name: 'following', href: '/following', icon: Users },
  { name: 'notifications', href: '/notifications', icon: Bell },
  { name: 'purchases', href: '/purchases', icon: Receipt },
];

export function ActivitySection() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  return (
    <Section>
      {LINKS.map(({ name, href, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`links.${name}`)}
          onPress={() => router.push(href)}
        />
      ))}
    </Section>
  );
}
