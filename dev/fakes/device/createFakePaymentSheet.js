import { create } from 'zustand';
import { callFakeGateway } from './callFakeGateway.js';
import { FakePaymentSheet } from './FakePaymentSheet.js';

/** A vendor presents its sheet natively; this one needs `Sheet` mounted beside the app. */
export function createFakePaymentSheet(firebase) {
  const usePresentation = create(() => ({ request: null }));
  const requests = [];

  function presentSheet({ clientSecret, amountCents }) {
    requests.push({ clientSecret, amountCents });
    return new Promise((resolve, reject) => {
      usePresentation.setState({ request: { clientSecret, amountCents, resolve, reject } });
    }).finally(() => usePresentation.setState({ request: null }));
  }

  function Sheet() {
    const request = usePresentation((state) => state.request);
    if (!request) return null;

    const { clientSecret, amountCents, resolve, reject } = request;
    return (
      <FakePaymentSheet
        amountCents={amountCents}
        onPay={(outcome) =>
          callFakeGateway(firebase, 'confirmPayment', { clientSecret, outcome }).then(
            resolve,
            reject,
          )
        }
        onCancel={() => resolve({ status: 'cancelled' })}
      />
    );
  }

  return { present: presentSheet, Sheet, requests };
}
