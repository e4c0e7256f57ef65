import type {UseFormReturn} from 'react-hook-form';
import {
  INTERVAL_TEMPLATES,
  type IntervalStructure,
} from '../../domain/plans/intervalTemplates';
import type {PlanSettings} from '../../domain/plans/plan';
import {DEFAULT_PLAN_NAMES, type PlanDraft} from '../../domain/plans/planDraft';
import {createSegmentDraft} from '../../domain/plans/segmentDraft';
import type {Unit} from '../../domain/units';

export type PlanForm = UseFormReturn<PlanDraft, unknown, PlanSettings>;

/** Makes `setValue` act like typing into the field. */
const AS_USER_INPUT = {shouldDirty: true, shouldValidate: true};

const SUGGESTED_NAMES = [
  ...Object.values(DEFAULT_PLAN_NAMES),
  ...INTERVAL_TEMPLATES.map(template => template.name),
];

/** Replaces the name unless the runner typed it. */
export function suggestName(form: PlanForm, name: string): void {
  if (SUGGESTED_NAMES.includes(form.getValues('name'))) {
    form.setValue('name', name, AS_USER_INPUT);
  }
}

export function applyStructure(
  form: PlanForm,
  {repeats, segments}: IntervalStructure,
  unit: Unit,
): void {
  form.setValue('repeats', String(repeats), AS_USER_INPUT);
  form.setValue(
    'segments',
    segments.map(segment => createSegmentDraft(segment, unit)),
    AS_USER_INPUT,
  );
}
