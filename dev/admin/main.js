import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { createBackend } from '../../admin/api/backend.js';
import { mountBackOffice } from '../../admin/mountBackOffice.jsx';
import { createDevConfig } from '../createDevConfig.js';

const { host, ports } = import.meta.env.EMULATOR_ADDRESS;
const backend = createBackend(
  createDevConfig({ functionsOrigin: `http://${host}:${ports.functions}` }),
);
connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(backend.db, host, ports.firestore);

mountBackOffice(document.getElementById('root'), backend);
