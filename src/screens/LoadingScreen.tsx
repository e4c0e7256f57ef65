import type {ReactElement} from 'react';
import Button from '../components/Button';
import MessageScreen from '../components/MessageScreen';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {loadStoredData} from '../store/storedDataThunks';

const LoadingScreen = (): ReactElement => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.launch === 'failed');

  return hasFailed ? (
    <MessageScreen
      icon="database"
      title="Couldn't open your data"
      message="Nothing has been deleted. If your phone is low on storage, free up some space first.">
      <Button label="Try again" onPress={() => dispatch(loadStoredData())} />
    </MessageScreen>
  ) : (
    <Screen>
      <Spinner label="Loading Evenstride" />
    </Screen>
  );
};

export default LoadingScreen;
