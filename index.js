// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App.js';

registerRootComponent(App);
