import uuid from 'react-native-uuid';
import {deletePlan, writePlan} from '../database/planRepository';
import type {Plan, PlanSettings} from '../domain/plans/plan';
import {requirePremium} from './premiumThunks';
import {queries} from './queries';
import type {AppThunk} from './store';

/** Creates a plan, or overwrites `existingPlan`. */
export function savePlan(
  settings: PlanSettings,
  existingPlan?: Plan,
): AppThunk {
  return async (dispatch, _, {database, clock}) => {
    if (settings.type === 'interval') {
      await dispatch(requirePremium());
    }
    const wallMs = clock.getWallMs();
    await writePlan(database, {
      ...settings,
      id: existingPlan?.id ?? uuid.v4(),
      createdAtMs: existingPlan?.createdAtMs ?? wallMs,
      updatedAtMs: wallMs,
    });
    dispatch(queries.util.invalidateTags(['Plans']));
  };
}

export function removePlan(planId: string): AppThunk {
  return async (dispatch, _, {database}) => {
    await deletePlan(database, planId);
    dispatch(queries.util.invalidateTags(['Plans']));
  };
}
