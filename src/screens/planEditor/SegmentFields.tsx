import type {ReactElement} from 'react';
import DurationField from '../../components/DurationField';
import PickerField from '../../components/PickerField';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import {createDurationText} from '../../domain/inputs';
import {SEGMENT_KIND_LABELS} from '../../domain/plans/planText';
import {
  type ExtentDraft,
  SEGMENT_SCHEMAS,
  type SegmentDraft,
} from '../../domain/plans/segmentDraft';
import type {Unit} from '../../domain/units';

const MODE_LABELS: Record<Unit, Record<ExtentDraft['mode'], string>> = {
  km: {duration: 'Time', meters: 'Meters', units: 'Km'},
  mi: {duration: 'Time', meters: 'Meters', units: 'Miles'},
};

interface SegmentFieldsProps {
  draft: SegmentDraft;
  unit: Unit;
  /** The pace that a newly enabled target starts with. */
  defaultPaceSec: number;
  onChange: (draft: SegmentDraft) => void;
}

const SegmentFields = ({
  draft,
  unit,
  defaultPaceSec,
  onChange,
}: SegmentFieldsProps): ReactElement => {
  const {extent, targetPace} = draft;
  const {error} = SEGMENT_SCHEMAS[unit].safeParse(draft);

  const getError = (name: keyof SegmentDraft) =>
    error?.issues.find(issue => issue.path[0] === name)?.message;
  const changeExtent = (changes: Partial<ExtentDraft>) =>
    onChange({...draft, extent: {...extent, ...changes}});

  return (
    <>
      <PickerField
        label="Kind"
        options={SEGMENT_KIND_LABELS}
        value={draft.kind}
        onChange={kind => onChange({...draft, kind})}
      />
      <SegmentedControl
        label="Measure"
        options={MODE_LABELS[unit]}
        value={extent.mode}
        onChange={mode => changeExtent({mode})}
      />
      {extent.mode === 'duration' ? (
        <DurationField
          label="Duration"
          suffix="min : sec"
          value={extent.duration}
          error={getError('extent')}
          onChange={duration => changeExtent({duration})}
        />
      ) : (
        <TextField
          label="Distance"
          kind={extent.mode === 'meters' ? 'integer' : 'decimal'}
          suffix={extent.mode === 'meters' ? 'm' : unit}
          value={extent[extent.mode]}
          error={getError('extent')}
          onChange={text => changeExtent({[extent.mode]: text})}
        />
      )}
      <SwitchRow
        label="Coach my pace"
        value={targetPace !== null}
        onChange={hasTarget =>
          onChange({
            ...draft,
            targetPace: hasTarget ? createDurationText(defaultPaceSec) : null,
          })
        }
      />
      {targetPace && (
        <DurationField
          label="Segment pace"
          suffix={`per ${unit}`}
          value={targetPace}
          error={getError('targetPace')}
          onChange={pace => onChange({...draft, targetPace: pace})}
        />
      )}
    </>
  );
};

export default SegmentFields;
