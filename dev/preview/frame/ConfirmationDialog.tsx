import type {KeyboardEvent, ReactElement} from 'react';
import type {PendingConfirmation} from '../state/outputSlice';

const ConfirmationDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: PendingConfirmation): ReactElement => {
  const handleKeyDown = ({key}: KeyboardEvent) => {
    if (key === 'Escape') {
      onAnswer(false);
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
          <button autoFocus onClick={() => onAnswer(false)}>
            {cancelLabel}
          </button>
          <button className="destructive" onClick={() => onAnswer(true)}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </div>
  );
};

export default ConfirmationDialog;
