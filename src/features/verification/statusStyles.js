import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const STATUS_STYLES = {
  none: { icon: ShieldCheck, tone: 'primary' },
  pending: { icon: Hourglass, tone: 'warning' },
  verified: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleAlert, tone: 'error' },
  suspended: { icon: CirclePause, tone: 'error' },
};
