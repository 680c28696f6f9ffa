import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import App from './App';
import { config } from './src/config';
import { phoneServices } from './src/device/expo';

void preventAutoHideAsync();

const services = phoneServices(config.apiUrl);
registerRootComponent(() => createElement(App, { services }));
