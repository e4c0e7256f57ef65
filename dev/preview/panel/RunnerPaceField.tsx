import {type ChangeEvent, type ReactElement, useState} from 'react';
import {formatElapsedTime} from '../../../src/domain/format';
import {useSetting} from '../state/hooks';

const PACE_PATTERN = /^([1-9]\d?):([0-5]\d)$/;

function parsePaceSec(text: string): number | null {
  const match = PACE_PATTERN.exec(text);
  return match && Number(match[1]) * 60 + Number(match[2]);
}

function isValidText(text: string): boolean {
  return text === '' || PACE_PATTERN.test(text);
}

const RunnerPaceField = (): ReactElement => {
  const [paceSec, setPaceSec] = useSetting('runnerPaceSec');
  const [text, setText] = useState(
    paceSec === null ? '' : formatElapsedTime(paceSec),
  );

  const handleChange = ({target}: ChangeEvent<HTMLInputElement>) => {
    setText(target.value);
    if (isValidText(target.value)) {
      setPaceSec(parsePaceSec(target.value));
    }
  };

  return (
    <>
      <label className="panel-row">
        Runner pace
        <input
          type="text"
          placeholder="Automatic"
          aria-describedby="pace-hint"
          aria-invalid={!isValidText(text)}
          value={text}
          onChange={handleChange}
        />
      </label>
      <p id="pace-hint" role={isValidText(text) ? undefined : 'alert'}>
        Type m:ss in the run’s unit, or leave it empty to drift around the
        target.
      </p>
    </>
  );
};

export default RunnerPaceField;
