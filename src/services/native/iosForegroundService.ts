import type {ForegroundService} from '../foregroundService';

/** iOS has no such service: the location watch keeps the process running. */
export const iosForegroundService: ForegroundService = {
  start: async () => {},
  update: async () => {},
  stop: async () => {},
  addActionListener: () => () => {},
};
