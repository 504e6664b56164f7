import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { RequireAccount } from '../auth/index.js';
import { CheckoutEmpty, CheckoutLoading } from './CheckoutFallback.js';
import { PassCheckout } from './PassCheckout.js';
import { TicketCheckout } from './TicketCheckout.js';
import { useCartStore } from './useCartStore.js';

function CartCheckout({ WaitlistSheet }) {
  const router = useRouter();
  const storedCart = useCartStore((state) => state.cart);
  const clearCart = useCartStore((state) => state.clearCart);
  // Keeps the paid cart on screen during the transition to the ticket.
  const [completedCart, setCompletedCart] = useState(null);
  const cart = storedCart ?? completedCart;
  const courseQuery = useCourse(cart?.courseId);

  function completeCheckout(path) {
    setCompletedCart(cart);
    clearCart();
    // The Tickets tab is already in the stack, below the course.
    if (cart.passId) router.dismissTo(path);
    else router.replace(path);
  }

  if (!cart || courseQuery.data === null) return <CheckoutEmpty />;
  if (!courseQuery.data) return <CheckoutLoading query={courseQuery} />;

  const Checkout = cart.passId ? PassCheckout : TicketCheckout;
  return (
    <Checkout
      key={cart.passId ?? cart.courseId}
      cart={cart}
      course={courseQuery.data}
      onComplete={completeCheckout}
      WaitlistSheet={WaitlistSheet}
    />
  );
}

/** The route passes `WaitlistSheet`, because the waitlist feature imports this one. */
export function CheckoutScreen({ WaitlistSheet }) {
  const { t } = useTranslation('checkout');
  return (
    <RequireAccount title={t('title')}>
      <CartCheckout WaitlistSheet={WaitlistSheet} />
    </RequireAccount>
  );
}
