import {AppRegistry} from 'react-native';
import {name as appName, summaryServerUrl} from './app.json';
import App from './src/App';
import {startRuntime} from './src/runtime';
import {createNativeServices} from './src/services/native/nativeServices';
import {createStoreBilling} from './src/services/native/storeBilling';
import {
  createSummaryClient,
  requireHttpsUrl,
} from './src/services/summaryClient';

const nativeServices = createNativeServices();
const runtime = startRuntime({
  ...nativeServices,
  billing: createStoreBilling(nativeServices.clock),
  summaryClient: createSummaryClient(requireHttpsUrl(summaryServerUrl)),
});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => Root);
