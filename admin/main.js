import { createBackend } from './api/backend.js';
import { parseConfig } from './config.js';
import { mountBackOffice } from './mountBackOffice.jsx';

const container = document.getElementById('root');

try {
  mountBackOffice(container, createBackend(parseConfig(import.meta.env)));
} catch (error) {
  container.textContent = error.message;
  throw error;
}
