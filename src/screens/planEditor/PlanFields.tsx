import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import DurationField from '../../components/DurationField';
import SegmentedControl from '../../components/SegmentedControl';
import {paceSchema} from '../../domain/inputs';
import {createDefaultStructure} from '../../domain/plans/intervalTemplates';
import type {PlanSettings, PlanType} from '../../domain/plans/plan';
import {DEFAULT_PLAN_NAMES} from '../../domain/plans/planDraft';
import {PLAN_TYPE_LABELS} from '../../domain/plans/planText';
import {usePremiumGate} from '../hooks/usePremium';
import FormTextField from '../sections/FormTextField';
import IntervalFields from './IntervalFields';
import {applyStructure, type PlanForm, suggestName} from './planForm';

interface PlanFieldsProps {
  form: PlanForm;
  initialPlan: PlanSettings;
}

const PlanFields = ({form, initialPlan}: PlanFieldsProps): ReactElement => {
  const {control} = form;
  const {unit} = initialPlan;
  const runWithPremium = usePremiumGate();
  const {field: typeField} = useController({control, name: 'type'});
  const {field: paceField, fieldState: paceState} = useController({
    control,
    name: 'targetPace',
  });
  const basePaceSec =
    paceSchema.safeParse(paceField.value).data ?? initialPlan.targetPaceSec;
  const isInterval = typeField.value === 'interval';

  const changeType = (type: PlanType) => {
    typeField.onChange(type);
    suggestName(form, DEFAULT_PLAN_NAMES[type]);
    if (type === 'interval' && form.getValues('segments').length === 0) {
      applyStructure(form, createDefaultStructure(basePaceSec), unit);
    }
  };

  const handleTypeChange = (type: PlanType) =>
    type === 'interval'
      ? runWithPremium(() => changeType(type))
      : changeType(type);

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <SegmentedControl
        label="Plan type"
        options={PLAN_TYPE_LABELS}
        value={typeField.value}
        onChange={handleTypeChange}
      />
      <DurationField
        ref={paceField.ref}
        label="Target pace"
        suffix={`per ${unit}`}
        hint={
          isInterval
            ? 'Your steady pace. Templates and new segments start from it.'
            : undefined
        }
        value={paceField.value}
        error={paceState.error?.message}
        onChange={paceField.onChange}
      />
      {isInterval && (
        <IntervalFields form={form} unit={unit} basePaceSec={basePaceSec} />
      )}
      <FormTextField
        control={control}
        name="tolerance"
        label="Tolerance"
        kind="integer"
        suffix={`seconds per ${unit}`}
        hint="How far you can drift before the coach speaks."
      />
      <FormTextField
        control={control}
        name="goal"
        label="Goal distance"
        kind="decimal"
        suffix={`${unit} (optional)`}
        placeholder="None"
      />
      <FormTextField
        control={control}
        name="milestoneStep"
        label="Milestone every"
        kind="decimal"
        suffix={unit}
        hint="How often you hear your distance and time."
      />
    </>
  );
};

export default PlanFields;
