import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import {activityTextSchema} from '../domain/inputs';
import type {RouteProps} from '../navigation/routes';
import {editActivity} from '../store/activityThunks';
import {useAppDispatch} from '../store/hooks';
import {useAsyncAction} from './hooks/useAsyncAction';
import {useUnsavedChangesGuard} from './hooks/useUnsavedChangesGuard';
import FormTextField from './sections/FormTextField';

const ActivityEditorScreen = ({
  route,
  navigation,
}: RouteProps<'ActivityEditor'>): ReactElement => {
  const {id, name, notes} = route.params.activity;
  const dispatch = useAppDispatch();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name, notes},
    resolver: zodResolver(activityTextSchema),
  });
  const closeEditor = useUnsavedChangesGuard(formState.isDirty);

  const [handleSave, isSaving] = useAsyncAction(
    handleSubmit(async text => {
      await dispatch(editActivity(id, text));
      closeEditor();
    }),
    "Couldn't save your changes. Try again.",
  );

  return (
    <Screen
      header={<ScreenHeader title="Edit run" onBack={navigation.goBack} />}
      footer={<Button label="Save" isBusy={isSaving} onPress={handleSave} />}>
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="How did it feel?"
      />
    </Screen>
  );
};

export default ActivityEditorScreen;
