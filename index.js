// First, since ids are made with it.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import App from './App';
import { name } from './app.json';
import { startPhoneServices } from './src/platform/phone/services';

const services = startPhoneServices();

function Denk() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Denk);
