import type {ComponentType} from 'react';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Speech, Vibrator} from './cuePlayers';
import type {Device} from './device';
import type {Dialogs} from './dialogs';
import type {ForegroundService} from './foregroundService';
import type {LocationSource} from './location';
import type {Permissions} from './permissions';
import type {KeyValueStorage, SqlDriver} from './storage';
import type {SummaryClient} from './summaryClient';

/** A childless view that fills its parent, from top left to bottom right. */
export interface GradientViewProps {
  startColor: string;
  endColor: string;
}

/** Everything outside the app's own code. An entry point supplies it. */
export interface Services {
  billing: Billing;
  clock: Clock;
  device: Device;
  dialogs: Dialogs;
  foregroundService: ForegroundService;
  keyValueStorage: KeyValueStorage;
  location: LocationSource;
  permissions: Permissions;
  speech: Speech;
  sqlDriver: SqlDriver;
  summaryClient: SummaryClient;
  vibrator: Vibrator;
  GradientView: ComponentType<GradientViewProps>;
}
