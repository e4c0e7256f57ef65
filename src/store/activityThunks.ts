import {
  deleteActivity,
  writeActivityText,
} from '../database/activityRepository';
import type {ActivityText} from '../domain/inputs';
import {queries} from './queries';
import type {AppThunk} from './store';

export function editActivity(activityId: string, text: ActivityText): AppThunk {
  return async (dispatch, _, {database}) => {
    await writeActivityText(database, activityId, text);
    dispatch(queries.util.invalidateTags(['Activities']));
  };
}

export function removeActivity(activityId: string): AppThunk {
  return async (dispatch, _, {database}) => {
    await deleteActivity(database, activityId);
    dispatch(queries.util.invalidateTags(['Activities']));
  };
}
