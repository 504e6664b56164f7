import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRequireAccount } from '../auth/index.js';
import { useCartStore } from './useCartStore.js';

/**
 * Returns `openCheckout({ courseId, sessionIds, quantity })` or `openCheckout({ courseId, passId })`.
 * A guest signs in first, so the calling component must stay mounted meanwhile.
 */
export function useOpenCheckout() {
  const router = useRouter();
  const requireAccount = useRequireAccount();
  const openCart = useCartStore((state) => state.openCart);
  // Signing in replaces the guest's store, and the deferred action must fill the account's.
  const openCartRef = useRef(openCart);

  useEffect(() => {
    openCartRef.current = openCart;
  }, [openCart]);

  return function openCheckout(selection) {
    requireAccount(() => {
      openCartRef.current(selection);
      router.navigate('/checkout');
    });
  };
}
