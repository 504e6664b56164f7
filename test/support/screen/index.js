export { screen, userEvent, waitFor } from '@testing-library/react-native';

export { waitUntil } from '../waitUntil.js';
export { backend } from './backend.js';
export { setDeviceTime } from './deviceClock.js';
export { pressHardwareBack } from './hardwareBack.js';
export { renderApp } from './renderApp.js';
