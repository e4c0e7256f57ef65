import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FeatureRow from '../../components/FeatureRow';
import TextButton from '../../components/TextButton';
import {useAppDispatch} from '../../store/hooks';
import {requestLocationAccess} from '../../store/locationAccessThunks';
import {sharedStyles} from '../../theme';
import {useAsyncAction} from '../hooks/useAsyncAction';
import OnboardingStep from './OnboardingStep';

interface LocationStepProps {
  onBack: () => void;
  onFinish: () => void;
}

const LocationStep = ({onBack, onFinish}: LocationStepProps): ReactElement => {
  const dispatch = useAppDispatch();
  const [handleContinue, isRequesting] = useAsyncAction(
    () => dispatch(requestLocationAccess()).finally(onFinish),
    "Couldn't ask for location. We'll ask again when you start a run.",
  );

  return (
    <OnboardingStep
      stepNumber={3}
      question="Your coach needs your location"
      explanation="It is used only during your runs and never leaves this phone. Your phone will ask for:"
      onBack={onBack}
      nextControl={
        <Button
          label="Continue"
          isBusy={isRequesting}
          onPress={handleContinue}
          style={sharedStyles.fill}
        />
      }>
      <Card>
        <FeatureRow
          icon="location-crosshairs"
          title="Precise location"
          description="Measures your pace and distance."
        />
        <FeatureRow
          icon="mobile-screen"
          title="Location in the background"
          description="Keeps coaching with the screen locked. Choose “Always” or “Allow all the time”."
        />
      </Card>
      <TextButton label="Not now" onPress={onFinish} />
    </OnboardingStep>
  );
};

export default LocationStep;
