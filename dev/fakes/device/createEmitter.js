export function createEmitter() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit(value) {
      handlers.forEach((handler) => handler(value));
    },
    hasSubscribers: () => handlers.size > 0,
  };
}

/** A value emitted before the first subscription is delivered to it, as after a cold start. */
export function createBufferedEmitter() {
  const emitter = createEmitter();
  const bufferedValues = [];
  return {
    subscribe(handler) {
      const unsubscribe = emitter.subscribe(handler);
      bufferedValues.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasSubscribers()) emitter.emit(value);
      else bufferedValues.push(value);
    },
  };
}
