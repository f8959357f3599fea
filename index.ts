import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeServices } from '@/native/create-native-services';
import { App } from '@/startup/app';

// The root layout and the recovery screen hide the splash screen once they have something to show.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { createServices: createNativeServices }));
