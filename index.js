// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from './App.js';
import { keepErrorLog } from './libs/errors/errorLog.js';
import { reportUncaughtErrors } from './libs/errors/globalHandlers';

keepErrorLog();
reportUncaughtErrors();

// Off by default in the browser, where the keyboard would then reach the tabs that are hidden.
enableScreens();

registerRootComponent(App);
