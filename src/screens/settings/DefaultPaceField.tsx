import {type ReactElement, useState} from 'react';
import PaceStepper from '../../components/PaceStepper';
import {
  createDurationText,
  type DurationText,
  paceSchema,
} from '../../domain/inputs';
import type {Unit} from '../../domain/units';

interface DefaultPaceFieldProps {
  unit: Unit;
  paceSec: number;
  onChange: (paceSec: number) => void;
}

/** Keeps invalid text on the screen, and reports only a new, valid pace. */
const DefaultPaceField = ({
  unit,
  paceSec,
  onChange,
}: DefaultPaceFieldProps): ReactElement => {
  const [text, setText] = useState(createDurationText(paceSec));

  const handleChange = (newText: DurationText) => {
    setText(newText);
    const newPaceSec = paceSchema.safeParse(newText).data;
    if (newPaceSec !== undefined && newPaceSec !== paceSec) {
      onChange(newPaceSec);
    }
  };

  return (
    <PaceStepper
      label="Default pace"
      unit={unit}
      value={text}
      onChange={handleChange}
    />
  );
};

export default DefaultPaceField;
