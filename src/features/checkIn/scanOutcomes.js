import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import TicketX from 'lucide-react-native/icons/ticket-x';
import X from 'lucide-react-native/icons/x';

const SUCCESS = { color: 'success', haptic: 'notifySuccess' };
const WARNING = { color: 'warning', haptic: 'notifyWarning' };
const ERROR = { color: 'error', haptic: 'notifyError' };

export const SCAN_OUTCOMES = {
  accepted: { ...SUCCESS, icon: Check },
  'already-checked-in': { ...WARNING, icon: History },
  'check-in-not-open': { ...WARNING, icon: Clock },
  'check-in-closed': { ...WARNING, icon: Clock },
  unverified: { ...WARNING, icon: CloudOff },
  'verification-failed': { ...WARNING, icon: CloudOff },
  'wrong-session': { ...ERROR, icon: CalendarX },
  'ticket-moved': { ...ERROR, icon: CalendarX },
  cancelled: { ...ERROR, icon: TicketX },
  'not-a-ticket': { ...ERROR, icon: X },
};
