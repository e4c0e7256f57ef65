// Usage: npm run --silent replay -- SCENARIO.json...
import {getRunTotals} from '../../src/domain/run/runTotals';
import {replayScenario, type Scenario} from './replayScenario';
import {loadScenario} from './scenarioFile';

function formatResult(scenario: Scenario): string {
  const {run, cues} = replayScenario(scenario);
  const {distanceM, movingSec, avgPaceSec, offPaceCues} = getRunTotals(run);
  const {splits, segmentResults} = run;
  return JSON.stringify({
    distanceM,
    movingSec,
    avgPaceSec,
    offPaceCues,
    splits,
    segmentResults,
    cues,
  });
}

function replayFiles(paths: string[]): void {
  if (paths.length === 0) {
    throw new Error('Usage: npm run --silent replay -- SCENARIO.json...');
  }
  // Loads every file first, so that a malformed one gives no partial output.
  for (const scenario of paths.map(loadScenario)) {
    console.log(formatResult(scenario));
  }
}

try {
  replayFiles(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
