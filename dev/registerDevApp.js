import { registerRootComponent } from 'expo';
import { App } from '../src/App.js';
import { createFakePaymentSheet } from './fakes/device/createFakePaymentSheet.js';
import { createFakePushGateway } from './fakes/device/createFakePushGateway.js';

/** Starts the app with `deviceServices` and the fake payment and push gateways. */
export function registerDevApp(deviceServices, { shouldReceivePushes = true } = {}) {
  const paymentSheet = createFakePaymentSheet(deviceServices.firebase);
  const pushGateway = createFakePushGateway(deviceServices.firebase);
  const services = { ...deviceServices, paymentSheet, pushGateway };
  if (shouldReceivePushes) pushGateway.startPolling();

  registerRootComponent(function DevRoot() {
    return (
      <>
        <App services={services} />
        <paymentSheet.Sheet />
      </>
    );
  });
}
