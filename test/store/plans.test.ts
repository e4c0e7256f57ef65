import {removePlan, savePlan} from '../../src/store/planThunks';
import {updateProfile} from '../../src/store/profileThunks';
import {INTERVAL_PLAN, STEADY_PLAN} from '../support/plans';
import {
  launchAppWithSavedRun,
  launchIdleApp,
  launchRunningApp,
} from '../support/runScenarios';

const WITH_INTERVAL_PLAN = {
  isPremium: true,
  plans: [INTERVAL_PLAN],
  plan: INTERVAL_PLAN,
};

test('lists the newest plan first', async () => {
  const app = await launchIdleApp({plans: [STEADY_PLAN]});
  await app.readQuery('getPlans');

  await app.dispatch(savePlan({...STEADY_PLAN, name: 'Long run'}));

  expect(await app.readQuery('getPlans')).toMatchObject([
    {name: 'Long run'},
    {name: STEADY_PLAN.name},
  ]);
});

test('an edit keeps the ID and replaces the segments in order', async () => {
  const app = await launchIdleApp(WITH_INTERVAL_PLAN);
  const segments = Array.from({length: 20}, (_, index) => ({
    ...INTERVAL_PLAN.segments[0],
    amount: 300 - index,
  }));

  await app.dispatch(savePlan({...INTERVAL_PLAN, segments}, INTERVAL_PLAN));

  expect(await app.readQuery('getPlans')).toEqual([
    {...INTERVAL_PLAN, segments, updatedAtMs: app.services.clock.getWallMs()},
  ]);
});

test('deleting a plan removes its segments', async () => {
  const app = await launchIdleApp(WITH_INTERVAL_PLAN);

  await app.dispatch(removePlan(INTERVAL_PLAN.id));

  expect(await app.getRows('segments')).toEqual([]);
});

describe.each([
  ['editing the plan', savePlan(STEADY_PLAN, INTERVAL_PLAN)],
  ['deleting the plan', removePlan(INTERVAL_PLAN.id)],
  ['switching the unit', updateProfile({unit: 'mi'})],
])('%s', (_, change) => {
  test('changes no saved activity', async () => {
    const app = await launchAppWithSavedRun(WITH_INTERVAL_PLAN);

    await app.dispatch(change);

    const nextApp = await app.relaunch();
    expect(
      await nextApp.readQuery('getActivityReport', app.activityId),
    ).toEqual(app.report);
  });

  test('does not change the workout of a recovered run', async () => {
    const app = await launchRunningApp(30, WITH_INTERVAL_PLAN);
    const {workout} = app.getState().run.run;

    await app.dispatch(change);

    expect((await app.relaunch()).getState().run.run.workout).toEqual(workout);
  });
});
