// First, because uuid throws without it.
import 'react-native-get-random-values';
// It must be listening before a tap on a notification wakes the app.
import './src/services/push.service';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { startCrashReports } from './src/services/crash-reports.service';

startCrashReports();
AppRegistry.registerComponent(name, () => App);
