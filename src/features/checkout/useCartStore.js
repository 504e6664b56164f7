import { createUserStoreHook } from '../../api/index.js';

const CART_DEFAULTS = { passId: null, sessionIds: [], quantity: 1, discount: null, usesPass: true };

/** A cart holds either `sessionIds` of one course, or the `passId` of one of its passes. */
export const useCartStore = createUserStoreHook('cart', (set, get) => ({
  cart: null,
  billingAddress: null,

  /** Returning to the same course keeps the quantity and the discount code. */
  openCart(selection) {
    const { cart } = get();
    const keptFields =
      cart?.courseId === selection.courseId
        ? { quantity: cart.quantity, discount: cart.discount }
        : {};
    set({ cart: { ...CART_DEFAULTS, ...keptFields, ...selection } });
  },
  updateCart: (changes) => set(({ cart }) => ({ cart: cart && { ...cart, ...changes } })),
  clearCart: () => set({ cart: null }),
  setBillingAddress: (billingAddress) => set({ billingAddress }),
}));
