import type {LocationPoint} from '../../../src/domain/location';
import {METERS_PER_UNIT} from '../../../src/domain/units';
import {getScriptedPaceSec, type RunTarget} from '../../simulation/paceScript';
import {createSimulatedRunner} from '../../simulation/simulatedRunner';
import type {PreviewStore} from '../state/previewStore';

/** Gives a loop of 2 km at 6:00/km. */
const TURN_DEG_PER_SEC = 0.5;

export interface RunnerPlayer {
  /** The runner stands still while `target` is null. */
  playSecond(target: RunTarget | null, nowMs: number): LocationPoint;
}

export function createRunnerPlayer(store: PreviewStore): RunnerPlayer {
  const runner = createSimulatedRunner();
  let movingSec = 0;

  return {
    playSecond(target, nowMs) {
      const {runnerPaceSec, isStandingStill, noiseScale} =
        store.getState().settings;
      let speedMps = 0;
      if (target && !isStandingStill) {
        const paceSec = runnerPaceSec ?? getScriptedPaceSec(target, movingSec);
        speedMps = METERS_PER_UNIT[target.unit] / paceSec;
        movingSec++;
      }
      runner.setNoiseScale(noiseScale);
      const point = runner.advanceBy({
        durationSec: 1,
        speedMps,
        turnDeg: TURN_DEG_PER_SEC,
      });
      return {...point, timestampMs: nowMs};
    },
  };
}
