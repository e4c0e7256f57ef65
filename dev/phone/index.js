import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import {startRuntime} from '../../src/runtime';
import {createNativeServices} from '../../src/services/native/nativeServices';
import {createSummaryClient} from '../../src/services/summaryClient';
import {createFakeBilling} from '../standIns/fakeBilling';

// Android reaches it after `adb reverse tcp:8787 tcp:8787`.
const DEV_SERVER_URL = 'http://localhost:8787';

const nativeServices = createNativeServices();
const runtime = startRuntime({
  ...nativeServices,
  billing: createFakeBilling({
    clock: nativeServices.clock,
    // A separate instance: a store account survives "Delete all data".
    storage: createAsyncStorage('fakeBilling'),
  }),
  summaryClient: createSummaryClient(DEV_SERVER_URL),
});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => Root);
