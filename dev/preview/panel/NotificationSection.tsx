import type {ReactElement} from 'react';
import {usePreviewSelector} from '../state/hooks';

const ACTION_LABELS = {pause: 'Pause', resume: 'Resume'};

interface NotificationSectionProps {
  onPressAction: () => void;
}

const NotificationSection = ({
  onPressAction,
}: NotificationSectionProps): ReactElement => {
  const notification = usePreviewSelector(state => state.output.notification);
  return (
    <section aria-labelledby="notification-title">
      <h2 id="notification-title">Notification</h2>
      {notification ? (
        <div className="panel-row">
          <div>
            <strong>{notification.title}</strong>
            <p>{notification.body}</p>
          </div>
          {notification.action && (
            <button onClick={onPressAction}>
              {ACTION_LABELS[notification.action]}
            </button>
          )}
        </div>
      ) : (
        <p>The foreground service is stopped.</p>
      )}
    </section>
  );
};

export default NotificationSection;
