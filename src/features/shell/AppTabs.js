import { Tabs } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Presentation from 'lucide-react-native/icons/presentation';
import Ticket from 'lucide-react-native/icons/ticket';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '../../api/index.js';
import { formatBadgeCount, HasOpenedTabsContext, Icon } from '../../components/index.js';
import { hasSellerRole } from '../../domain/profile.js';
import { colors, fonts, sizes, typography } from '../../theme/index.js';

const TAB_BAR_HEIGHT = 56;
// "Entdecken" is 60 pt wide at the caption size, and a tab has 5 pt of padding on each side.
const MIN_TAB_WIDTH_FOR_CAPTION = 72;

const TABS = [
  { name: 'index', labelKey: 'tabs.discover', icon: Compass },
  { name: 'tickets', labelKey: 'tabs.tickets', icon: Ticket },
  { name: 'inbox', labelKey: 'tabs.inbox', icon: MessageCircle },
  { name: 'hosting', labelKey: 'tabs.hosting', icon: Presentation, isForSellers: true },
  { name: 'profile', labelKey: 'tabs.profile', icon: CircleUser },
];

function TabIcon({ icon, isFocused }) {
  return (
    <Icon
      icon={icon}
      size={24}
      color={isFocused ? 'primary' : 'textMuted'}
      strokeWidth={isFocused ? 2 : sizes.iconStroke}
    />
  );
}

/** `badgeCounts` maps a tab's route name to the number that it shows. */
export function AppTabs({ badgeCounts = {} }) {
  const { t } = useTranslation('auth');
  const { profile } = useSession();
  const hasOpenedTabs = useContext(HasOpenedTabsContext);
  const insets = useSafeAreaInsets();
  const isSeller = profile !== null && hasSellerRole(profile);
  const tabCount = TABS.filter(({ isForSellers }) => isSeller || !isForSellers).length;
  const isNarrow = useWindowDimensions().width / tabCount < MIN_TAB_WIDTH_FOR_CAPTION;

  const getBadgeText = (name) =>
    badgeCounts[name] ? formatBadgeCount(badgeCounts[name]) : undefined;

  // Below a linked screen, Discover would ask for the location and load courses unseen.
  if (!hasOpenedTabs) return null;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [typography.caption, isNarrow && styles.narrowLabel],
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, labelKey, icon, isForSellers }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            href: isForSellers && !isSeller ? null : undefined,
            tabBarAccessibilityLabel: [t(labelKey), getBadgeText(name)].filter(Boolean).join(', '),
            tabBarBadge: getBadgeText(name),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  tabBar: {
    elevation: 0,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  narrowLabel: { fontSize: 10.5 },
  badge: { backgroundColor: colors.primary, color: colors.onPrimary, fontFamily: fonts.sansMedium },
});
