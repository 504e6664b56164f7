import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { readConfig } from './src/services/config.js';
import { createServices } from './src/services/createServices.js';

const services = createServices(readConfig());

registerRootComponent(function Root() {
  return <App services={services} />;
});
