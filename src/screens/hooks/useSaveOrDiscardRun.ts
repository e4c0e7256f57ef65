import {useRuntime} from '../../contexts/RuntimeContext';
import {useAppNavigation} from '../../navigation/routes';
import {useAsyncAction} from './useAsyncAction';
import {useConfirmedAction} from './useConfirmedAction';

interface SaveOrDiscardRun {
  saveRun: (activityId: string) => void;
  discardRun: (activityId: string) => void;
  isSaving: boolean;
}

export function useSaveOrDiscardRun(): SaveOrDiscardRun {
  const {recordingTask} = useRuntime();
  const navigation = useAppNavigation();

  const [saveRun, isSaving] = useAsyncAction(async (activityId: string) => {
    await recordingTask.saveRun(activityId);
    navigation.reset({
      routes: [{name: 'Tabs'}, {name: 'ActivityDetail', params: {activityId}}],
    });
  }, "Couldn't save. Your run is still here: free up some space and try again.");

  const [discardRun] = useConfirmedAction(recordingTask.discardRun, {
    title: 'Discard this run?',
    message: "It won't appear in your history. You can't undo this.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    failureMessage: "Couldn't discard the run. Try again.",
  });

  return {saveRun, discardRun, isSaving};
}
