import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { installBackHandler } from './browser/backHandler';
import { createBrowserServices } from './browser/browserServices';
import { installPageStyles } from './browser/pageStyles';
import { createPhoneServices } from './phoneServices';
import { App } from '../mobile/src/App';
import type { AppServices } from '../mobile/src/services/AppServices';

function registerApp(services: AppServices) {
  registerRootComponent(() => createElement(App, { services }));
}

if (Platform.OS === 'web') {
  installBackHandler();
  installPageStyles();
  void createBrowserServices().then(registerApp);
} else {
  registerApp(createPhoneServices());
}
