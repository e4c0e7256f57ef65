import {refreshLocationAccess} from '../store/locationAccessThunks';
import {refreshEntitlement} from '../store/premiumThunks';
import {queries} from '../store/queries';
import {observeStore} from './observeStore';
import type {PreRunTask} from './preRunTask';
import type {TaskContext} from './taskContext';

/** Reads again what can change outside the app: permissions, the subscription and the date. */
export function startRefreshTask(
  {store, device, billing}: TaskContext,
  preRunTask: PreRunTask,
): void {
  const {dispatch, getState} = store;

  function refreshSubscription(): void {
    if (getState().launch === 'ready') {
      void dispatch(refreshEntitlement());
    }
  }

  function handleForeground(): void {
    if (getState().preRun?.status === 'needsAccess') {
      void preRunTask.startSearch();
    } else {
      void dispatch(refreshLocationAccess());
    }
    refreshSubscription();
    dispatch(queries.util.invalidateTags(['Today']));
  }

  observeStore(store, state => state.launch, refreshSubscription);
  billing.addPurchaseListener(refreshSubscription);
  device.addForegroundListener(handleForeground);
}
