import { createFakePaymentGateway } from '../../dev/fakes/createFakePaymentGateway.js';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway.js';
import { describePaymentGatewayContract } from './paymentGatewayContract.js';
import { describePushGatewayContract } from './pushGatewayContract.js';

// Each fake is its own sandbox.

describePaymentGatewayContract('fake', () => {
  const gateway = createFakePaymentGateway();
  return { gateway, sandbox: gateway };
});

describePushGatewayContract('fake', () => {
  const gateway = createFakePushGateway();
  return { gateway, sandbox: gateway };
});
