import type {Unsubscribe} from '../services/subscription';
import type {AppStore, RootState} from '../store/store';

/** Calls `onChange` after each action that changes the selected value. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
