import type {KeyboardEvent, ReactElement} from 'react';
import type {PendingConfirmation} from '../state/outputSlice';

const ConfirmationDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onResult,
}: PendingConfirmation): ReactElement => {
  const handleKeyDown = ({key}: KeyboardEvent) => {
    if (key === 'Escape') {
      onResult(false);
    }
  };

  return (
    <div className="dialog-backdrop" onKeyDown={handleKeyDown}>
      <div
        className="dialog"
        role="alertdialog"
        aria-labelledby="dialog-title"
        aria-describedby="dialog-message">
        <h2 id="dialog-title">{title}</h2>
        <p id="dialog-message">{message}</p>
        <div className="dialog-actions">
          <button autoFocus onClick={() => onResult(false)}>
            {cancelLabel}
          </button>
          <button className="destructive" onClick={() => onResult(true)}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </div>
  );
};

export default ConfirmationDialog;
