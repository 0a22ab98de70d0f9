import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is required when the bundle is built');

const services = createNativeServices(apiUrl);
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
