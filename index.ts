import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from '@/native/create-native-services';
import { App } from '@/startup/app';

registerRootComponent(() => createElement(App, { createServices: createNativeServices }));
