import { NO_METADATA_SERVER_ENVIRONMENT } from '../runner/settings.js';

// Function discovery does not inherit the runner's environment. Import this before firebase-admin.
Object.assign(process.env, NO_METADATA_SERVER_ENVIRONMENT);
