import type {ReactElement} from 'react';
import Card from '../../components/Card';
import FeatureRow from '../../components/FeatureRow';
import Logo from '../../components/Logo';
import OptionGrid from '../../components/OptionGrid';
import OptionTile from '../../components/OptionTile';
import RoundButton from '../../components/RoundButton';
import {UNIT_LABELS} from '../../domain/format';
import {type Unit, UNITS} from '../../domain/units';
import OnboardingStep from './OnboardingStep';

interface UnitStepProps {
  unit: Unit;
  onChange: (unit: Unit) => void;
  onNext: () => void;
}

const UnitStep = ({unit, onChange, onNext}: UnitStepProps): ReactElement => (
  <OnboardingStep
    stepNumber={1}
    illustration={<Logo />}
    question="Welcome to Evenstride"
    explanation="How do you measure your runs?"
    nextControl={
      <RoundButton icon="arrow-right" label="Next" onPress={onNext} />
    }>
    <OptionGrid label="Unit">
      {UNITS.map(option => (
        <OptionTile
          key={option}
          title={UNIT_LABELS[option]}
          details={[`Pace in min/${option}`]}
          isSelected={option === unit}
          onPress={() => onChange(option)}
        />
      ))}
    </OptionGrid>
    <Card>
      <FeatureRow
        icon="headphones"
        title="A voice keeps you on pace"
        description="It speaks up when you drift"
      />
      <FeatureRow
        icon="shield-halved"
        title="No account"
        description="Your runs stay on this phone"
      />
    </Card>
  </OnboardingStep>
);

export default UnitStep;
