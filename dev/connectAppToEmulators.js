import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

export function getEmulatorAddress({ host, portOffset }) {
  const offset = Number(portOffset ?? process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
  const ports = { auth: 9099 + offset, firestore: 8080 + offset, functions: 5001 + offset };
  return { host, ports, functionsOrigin: `http://${host}:${ports.functions}` };
}

export function connectAppToEmulators({ auth, db, functions }, { host, ports }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
