import type {PaceBand} from '../../domain/run/paceBand';
import type {RunView} from '../../domain/run/runView';
import type {Tone} from '../../theme';
import type {IconName} from '../Icon';

interface PaceStatus {
  tone: Tone;
  icon: IconName;
  label: string;
}

const BAND_STATUSES: Record<PaceBand, PaceStatus> = {
  inRange: {tone: 'inRange', icon: 'check', label: 'On pace'},
  slow: {tone: 'slow', icon: 'arrow-up', label: 'Speed up'},
  fast: {tone: 'fast', icon: 'arrow-down', label: 'Slow down'},
};

/** Returns the pace band, or the reason why there is none. */
export function getPaceStatus({
  status,
  gpsStatus,
  currentPaceSec,
  paceBand,
}: RunView): PaceStatus {
  const tone = 'noPace';
  if (status === 'paused') {
    return {tone, icon: 'pause', label: 'Paused'};
  }
  if (gpsStatus === 'lost') {
    return {tone, icon: 'satellite-dish', label: 'No GPS'};
  }
  if (status === 'autoPaused') {
    return {tone, icon: 'pause', label: 'Auto-paused'};
  }
  if (currentPaceSec === null) {
    return {tone, icon: 'hourglass-half', label: 'Finding pace'};
  }
  return paceBand
    ? BAND_STATUSES[paceBand]
    : {tone, icon: 'person-running', label: 'No target'};
}
