import {type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';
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

/**
 * Applies a pace as it is typed. Invalid text restores the pace from before
 * the edit, because typing "30" passes through the valid "3".
 */
const DefaultPaceField = ({
  unit,
  paceSec,
  onChange,
}: DefaultPaceFieldProps): ReactElement => {
  const [text, setText] = useState(createDurationText(paceSec));
  const paceAtFocusSec = useRef(paceSec);

  const handleChange = (newText: DurationText) => {
    setText(newText);
    const newPaceSec =
      paceSchema.safeParse(newText).data ?? paceAtFocusSec.current;
    if (newPaceSec !== paceSec) {
      onChange(newPaceSec);
    }
  };

  return (
    <View onFocus={() => (paceAtFocusSec.current = paceSec)}>
      <PaceStepper
        label="Default pace"
        unit={unit}
        value={text}
        onChange={handleChange}
      />
    </View>
  );
};

export default DefaultPaceField;
