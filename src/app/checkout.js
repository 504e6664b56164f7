import { CheckoutScreen } from '../features/checkout/index.js';
import { JoinWaitlistSheet } from '../features/waitlist/index.js';

export default function CheckoutRoute() {
  return <CheckoutScreen WaitlistSheet={JoinWaitlistSheet} />;
}
