import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {usePreviewSelector} from '../state/hooks';
import {updateOutput} from '../state/outputSlice';
import SettingCheckbox from './SettingCheckbox';

const CueSection = (): ReactElement => {
  const dispatch = useDispatch();
  const cueLog = usePreviewSelector(state => state.output.cueLog);
  return (
    <section>
      <div className="panel-row">
        <h2 id="cue-log-title">Cue log</h2>
        <button onClick={() => dispatch(updateOutput({cueLog: []}))}>
          Clear log
        </button>
      </div>
      <div
        className="cue-log"
        role="log"
        aria-labelledby="cue-log-title"
        tabIndex={0}>
        <ol>
          {cueLog.map(({wallMs, text}, index) => (
            <li key={index}>
              <time>{format(wallMs, 'HH:mm:ss')}</time> <span>{text}</span>
            </li>
          ))}
        </ol>
        {cueLog.length === 0 && <p>Speech and vibrations appear here.</p>}
      </div>
      <SettingCheckbox name="isSpeechEngineMissing" label="No speech engine" />
    </section>
  );
};

export default CueSection;
