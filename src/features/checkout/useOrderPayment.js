import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  callOperation,
  createUserStoreHook,
  queryKeys,
  useFirebase,
  useIsOnline,
} from '../../api/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useRequestPushPermission } from '../notifications/index.js';
import { confirmSubmittedOrder, payOrder } from './orderPayment.js';

const CONFIRMATION_INTERVAL_MS = 5000;
const SUCCESS_STATUSES = ['paid', 'authorized'];

const useAttemptStore = createUserStoreHook('paymentAttempts', (set, get) => ({
  attempts: {},
  getAttempt: (attemptKey) => get().attempts[attemptKey] ?? null,
  // An undefined entry is left out of the stored JSON.
  setAttempt: (attemptKey, attempt) =>
    set({ attempts: { ...get().attempts, [attemptKey]: attempt ?? undefined } }),
}));

function getPaymentStatus(mutation, isSubmitted) {
  if (SUCCESS_STATUSES.includes(mutation.data?.status)) return mutation.data.status;
  if (mutation.isPending && mutation.variables !== null) return 'paying';
  if (isSubmitted || mutation.isPending) return 'pending';
  return mutation.isError ? 'failed' : 'idle';
}

/**
 * Pays an order at most once, also across timeouts and restarts. `attemptKey` names what is bought,
 * such as `ticket/${courseId}`. `submitOrder(orderInput)` takes createOrder's input without
 * `requestId`. `onSuccess({ orderId, status, itemIds, orderInput })` runs once the order is 'paid' or
 * 'authorized', also for an order of an earlier visit. `resetPayment()` then allows another order.
 *
 * `status` is 'idle', 'paying', 'pending' (submitted; the result is polled), 'paid', 'authorized' or
 * 'failed' (with `error`). While `isLocked`, the screen must not let the order change.
 */
export function useOrderPayment({ attemptKey, onSuccess, onError }) {
  const { functions } = useFirebase();
  const { paymentSheet, haptics, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();
  const isOnline = useIsOnline();
  const { attempts, getAttempt, setAttempt } = useAttemptStore((state) => state);
  const isSubmitted = Boolean(attempts[attemptKey]?.submittedOrderId);
  // A ref, because a second tap can arrive before the mutation's state has rendered.
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The buyer can go back while the order is created; the sheet must not open over another screen.
  async function presentPaymentSheet(request) {
    return isMountedRef.current ? paymentSheet.present(request) : { status: 'cancelled' };
  }

  const dependencies = {
    callOperation: (name, input) => callOperation(functions, name, input),
    getAttempt: () => getAttempt(attemptKey),
    setAttempt: (attempt) => setAttempt(attemptKey, attempt),
    paymentSheet: { present: presentPaymentSheet },
    clock: { now: () => new Date() },
  };
  const mutation = useMutation({
    mutationFn: (orderInput) =>
      orderInput === null
        ? confirmSubmittedOrder(dependencies)
        : payOrder(dependencies, orderInput),
  });

  function handleResult(order) {
    // The ref stays set after a success, so that a late tap cannot start a second order.
    isRunningRef.current = SUCCESS_STATUSES.includes(order?.status);
    if (!isRunningRef.current) return;
    haptics.notifySuccess();
    queryClient.invalidateQueries({ queryKey: queryKeys.orders() });
    requestPushPermission();
    onSuccess(order);
  }

  function handleError(error) {
    isRunningRef.current = false;
    if (!error.code) crashReporter.captureError(error);
    haptics.notifyError();
    onError?.(error);
  }

  // Callbacks that are passed to mutate do not run after unmount, so they never navigate late.
  function submitOrder(orderInput) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(orderInput, { onSuccess: handleResult, onError: handleError });
  }

  const pollResult = useEffectEvent(() => {
    if (getAttempt(attemptKey)?.submittedOrderId) submitOrder(null);
  });

  useEffect(() => {
    if (!isSubmitted || !isOnline) return undefined;
    pollResult();
    const timerId = setInterval(() => pollResult(), CONFIRMATION_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isSubmitted, isOnline]);

  function resetPayment() {
    isRunningRef.current = false;
    mutation.reset();
  }

  const status = getPaymentStatus(mutation, isSubmitted);
  return {
    submitOrder,
    status,
    error: mutation.error,
    isLocked: status !== 'idle' && status !== 'failed',
    resetPayment,
  };
}
