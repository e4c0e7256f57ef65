import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type {PlanSettings} from '../../domain/plans/plan';
import {
  createDefaultPlan,
  createPlanDraft,
  PLAN_SCHEMAS,
} from '../../domain/plans/planDraft';
import type {RouteProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {removePlan, savePlan} from '../../store/planThunks';
import {colors} from '../../theme';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {usePremiumGate} from '../hooks/usePremium';
import {useUnsavedChangesGuard} from '../hooks/useUnsavedChangesGuard';
import PlanFields from './PlanFields';
import type {PlanForm} from './planForm';

const PlanEditorScreen = ({
  route,
  navigation,
}: RouteProps<'PlanEditor'>): ReactElement => {
  const existingPlan = route.params.plan;
  const dispatch = useAppDispatch();
  const runWithPremium = usePremiumGate();
  const profile = useAppSelector(state => state.profile);
  const initialPlan = existingPlan ?? createDefaultPlan(profile);
  const form: PlanForm = useForm({
    defaultValues: createPlanDraft(initialPlan),
    resolver: zodResolver(PLAN_SCHEMAS[initialPlan.unit]),
  });
  const {isDirty, isSubmitted, isValid} = form.formState;
  const closeEditor = useUnsavedChangesGuard(isDirty);

  const [storePlan, isSaving] = useAsyncAction(
    async (settings: PlanSettings) => {
      await dispatch(savePlan(settings, existingPlan));
      closeEditor();
    },
    "Couldn't save the plan. Try again.",
  );

  const handleSave = form.handleSubmit(settings =>
    settings.type === 'interval'
      ? runWithPremium(() => storePlan(settings))
      : storePlan(settings),
  );

  const [handleDelete] = useConfirmedAction(
    async (planId: string) => {
      await dispatch(removePlan(planId));
      closeEditor();
    },
    {
      title: 'Delete this plan?',
      message: 'The runs you did with it stay in your history.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      failureMessage: "Couldn't delete the plan. Try again.",
    },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={existingPlan ? 'Edit plan' : 'New plan'}
          onBack={navigation.goBack}>
          {existingPlan && (
            <IconButton
              icon="trash"
              label="Delete plan"
              color={colors.danger}
              onPress={() => handleDelete(existingPlan.id)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {isSubmitted && !isValid && (
            <FieldError message="Not saved. Check the fields above." />
          )}
          <Button label="Save" isBusy={isSaving} onPress={handleSave} />
        </>
      }>
      <PlanFields form={form} initialPlan={initialPlan} />
    </Screen>
  );
};

export default PlanEditorScreen;
