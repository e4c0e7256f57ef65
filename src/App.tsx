import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import {RuntimeContext} from './contexts/RuntimeContext';
import RootNavigator from './navigation/RootNavigator';
import type {Runtime} from './runtime';

interface AppProps {
  runtime: Runtime;
}

const App = ({runtime}: AppProps): ReactElement => (
  <RuntimeContext value={runtime}>
    <Provider store={runtime.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary>
            <NavigationContainer documentTitle={{enabled: false}}>
              <RootNavigator />
            </NavigationContainer>
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  </RuntimeContext>
);

export default App;
