import type {Database} from '../database/database';
import type {Services} from '../services/services';

/** The extra argument of every thunk and query. */
export interface Dependencies extends Services {
  database: Database;
  /** The IDs of the activities whose AI summary is being requested. */
  activeSummaryRequests: Set<string>;
}
