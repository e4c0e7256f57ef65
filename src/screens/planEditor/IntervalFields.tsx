import {type ReactElement, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import ValueRow from '../../components/ValueRow';
import {useServices} from '../../contexts/RuntimeContext';
import {
  INTERVAL_TEMPLATES,
  type IntervalTemplate,
} from '../../domain/plans/intervalTemplates';
import {PLAN_SCHEMAS} from '../../domain/plans/planDraft';
import {formatPlanEstimate} from '../../domain/plans/planText';
import type {SegmentDraft} from '../../domain/plans/segmentDraft';
import type {Unit} from '../../domain/units';
import {spacing} from '../../theme';
import FormTextField from '../sections/FormTextField';
import {applyStructure, type PlanForm, suggestName} from './planForm';
import SegmentList from './SegmentList';

interface IntervalFieldsProps {
  form: PlanForm;
  unit: Unit;
  /** The pace from which templates and new segments derive their targets. */
  basePaceSec: number;
}

const IntervalFields = ({
  form,
  unit,
  basePaceSec,
}: IntervalFieldsProps): ReactElement => {
  const {control} = form;
  const {dialogs} = useServices();
  const {field, fieldState} = useController({control, name: 'segments'});
  const {data: plan} = PLAN_SCHEMAS[unit].safeParse(useWatch({control}));
  const [hasCustomSegments, setHasCustomSegments] = useState(
    form.formState.defaultValues?.type === 'interval',
  );

  const handleTemplate = async (template: IntervalTemplate) => {
    const canReplace =
      !hasCustomSegments ||
      (await dialogs.confirmAction({
        title: 'Replace your segments?',
        message: `${template.name} takes the place of the segments you have now.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (canReplace) {
      applyStructure(form, template.createStructure(basePaceSec), unit);
      suggestName(form, template.name);
      setHasCustomSegments(false);
    }
  };

  const handleSegmentsChange = (drafts: SegmentDraft[]) => {
    field.onChange(drafts);
    setHasCustomSegments(drafts.length > 0);
  };

  return (
    <View style={styles.section}>
      <AppText variant="strong">Start from a template</AppText>
      <View style={styles.templates}>
        {INTERVAL_TEMPLATES.map(template => (
          <Button
            key={template.name}
            tone="plain"
            label={template.name}
            onPress={() => handleTemplate(template)}
            style={styles.template}
          />
        ))}
      </View>
      <AppText variant="strong">Segments</AppText>
      <SegmentList
        drafts={field.value}
        unit={unit}
        defaultPaceSec={basePaceSec}
        onChange={handleSegmentsChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="repeats"
        label="Repeats"
        kind="integer"
        suffix="times"
        hint="Work and recover segments repeat. Warm-up and cool-down run once."
      />
      {plan && (
        <Card>
          <ValueRow label="Total" value={formatPlanEstimate(plan)} />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  templates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  template: {flexGrow: 1, paddingHorizontal: spacing.sm},
});

export default IntervalFields;
