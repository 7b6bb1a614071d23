import type { TemperatureUnit } from '../domain/temperature';
import type { Clock } from './clock';
import type { Databases } from './databases';
import type { Dialogs } from './dialogs';
import type { ExerciseMedia } from './exercise-media';
import type { Files } from './files';
import type { GoogleSignIn } from './google-sign-in';
import type { Haptics } from './haptics';
import type { HealthStore } from './health-store';
import type { Network } from './network';
import type { RestActivity } from './rest-activity';
import type { RestAlerts } from './rest-alerts';
import type { Secrets } from './secrets';
import type { Widgets } from './widgets';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Device {
  clock: Clock;
  /** Null in a build that has no coaching server. */
  coachServerUrl: string | null;
  databases: Databases;
  dialogs: Dialogs;
  exerciseMedia: ExerciseMedia;
  files: Files;
  /** Null where Google Health is not offered. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  healthStore: HealthStore;
  network: Network;
  newId(): string;
  restActivity: RestActivity;
  restAlerts: RestAlerts;
  secrets: Secrets;
  /** As chosen in the phone's own settings. */
  temperatureUnit(): TemperatureUnit;
  widgets: Widgets;
}
