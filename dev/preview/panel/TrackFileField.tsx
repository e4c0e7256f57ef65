import {type ChangeEvent, type ReactElement, useState} from 'react';
import {useDispatch} from 'react-redux';
import {parseTrackCsv} from '../../simulation/trackFile';
import {usePreviewSelector} from '../state/hooks';
import {loadTrack, removeTrack} from '../state/trackSlice';

const TrackFileField = (): ReactElement => {
  const dispatch = useDispatch();
  const track = usePreviewSelector(state => state.track);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const handleChange = async ({target}: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    try {
      const points = parseTrackCsv(await file.text());
      dispatch(loadTrack({fileName: file.name, points}));
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${file.name}: ${(error as Error).message}`);
    }
    // Without this, choosing the same file again fires no change event.
    target.value = '';
  };

  return (
    <>
      <label className="panel-row">
        Track file
        <input type="file" accept=".csv" onChange={handleChange} />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {track && (
        <div className="panel-row">
          <p>
            {track.fileName}: {track.playedCount} of {track.points.length}{' '}
            points
            {track.playedCount === track.points.length && '. Track ended.'}
          </p>
          <button onClick={() => dispatch(removeTrack())}>Unload</button>
        </div>
      )}
    </>
  );
};

export default TrackFileField;
