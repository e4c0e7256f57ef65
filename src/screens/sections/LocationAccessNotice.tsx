import type {ReactElement} from 'react';
import Notice from '../../components/Notice';
import {useServices} from '../../contexts/RuntimeContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestLocationAccess} from '../../store/locationAccessThunks';
import {useAsyncAction} from '../hooks/useAsyncAction';

interface LocationAccessNoticeProps {
  /** Repeats the action that needed location. */
  onRetry: () => Promise<void>;
}

/** Explains what prevents tracking. Renders nothing when access is granted. */
const LocationAccessNotice = ({
  onRetry,
}: LocationAccessNoticeProps): ReactElement | null => {
  const {permissions} = useServices();
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.locationAccess.foreground);

  const [handleRequest] = useAsyncAction(async () => {
    await dispatch(requestLocationAccess());
    await onRetry();
  }, "Couldn't ask for location. Allow it in your phone's settings.");

  const settingsAction = {
    label: 'Open settings',
    onPress: () => permissions.openAppSettings(),
  };

  switch (access) {
    case 'granted':
      return null;
    case 'denied':
      return (
        <Notice
          icon="location-dot"
          title="Evenstride needs your location"
          message="It measures your pace and distance, and background access keeps that going with the screen locked. Your location never leaves this phone."
          actions={[
            {label: 'Allow location', onPress: handleRequest},
            settingsAction,
          ]}
        />
      );
    case 'blocked':
      return (
        <Notice
          title="Location access is blocked"
          message="Without it there is no pace or distance. In your phone's settings, allow location for Evenstride and check that location services are on."
          actions={[settingsAction]}
        />
      );
    case 'approximate':
      return (
        <Notice
          title="Precise location is off"
          message="An approximate location is too rough to measure pace. Turn on precise location for Evenstride."
          actions={[settingsAction]}
        />
      );
    case 'locationOff':
      return (
        <Notice
          title="Location is switched off"
          message="Turn on your phone's location services to track a run."
          actions={[
            {
              label: 'Open location settings',
              onPress: () => permissions.openLocationSettings(),
            },
            {label: 'Try again', onPress: onRetry},
          ]}
        />
      );
  }
};

export default LocationAccessNotice;
