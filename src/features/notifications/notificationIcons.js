import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';

// The first pattern that matches a notification's type selects its icon.
const ICON_RULES = [
  { pattern: /-removed$/, icon: ShieldAlert },
  { pattern: /^dispute-|-by-support$/, icon: LifeBuoy },
  { pattern: /^new-course$/, icon: Sparkles },
  { pattern: /^broadcast$/, icon: Megaphone },
  { pattern: /-order-paid$/, icon: Ticket },
  { pattern: /^session-/, icon: CalendarClock },
  { pattern: /^waitlist-/, icon: Hourglass },
  { pattern: /^room-/, icon: DoorOpen },
  { pattern: /^verification-/, icon: BadgeCheck },
  { pattern: /^(refund|payment|payout|fee|balance)-/, icon: Wallet },
];

export function selectNotificationIcon(type) {
  return ICON_RULES.find(({ pattern }) => pattern.test(type))?.icon ?? Bell;
}
