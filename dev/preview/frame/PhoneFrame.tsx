import type {ReactElement, ReactNode} from 'react';
import {usePreviewSelector} from '../state/hooks';
import ConfirmationDialog from './ConfirmationDialog';

interface PhoneFrameProps {
  children: ReactNode;
}

const PhoneFrame = ({children}: PhoneFrameProps): ReactElement => {
  const frameSize = usePreviewSelector(state => state.settings.frameSize);
  const confirmation = usePreviewSelector(state => state.output.confirmation);
  return (
    <main id="app" aria-label="App" className="frame" data-size={frameSize}>
      <div className="frame-screen" inert={confirmation !== null}>
        {children}
      </div>
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </main>
  );
};

export default PhoneFrame;
