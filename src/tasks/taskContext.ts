import type {Dependencies} from '../store/dependencies';
import type {AppStore} from '../store/store';
import type {CueQueue} from './cueQueue';

export interface TaskContext extends Dependencies {
  store: AppStore;
  cueQueue: CueQueue;
}
