const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

let clockOffsetMs = 0;

/** Switches to real timers; only Date is faked, and only after setDeviceTime. */
export function restoreDeviceTimers() {
  jest.useRealTimers();
  if (clockOffsetMs === 0) return;
  const now = Date.now() + clockOffsetMs;
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: TIMER_APIS });
}

/** Sets the phone's clock, which then keeps running. The server's clock is not affected. */
export function setDeviceTime(date) {
  clockOffsetMs = date.getTime() - jest.getRealSystemTime();
  restoreDeviceTimers();
}

export function resetDeviceTime() {
  clockOffsetMs = 0;
  restoreDeviceTimers();
}
