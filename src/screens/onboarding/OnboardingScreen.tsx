import {type ReactElement, useState} from 'react';
import {
  createDurationText,
  type DurationText,
  paceSchema,
} from '../../domain/inputs';
import {createDefaultProfile} from '../../domain/profile';
import type {Unit} from '../../domain/units';
import {useProfileEditor} from '../hooks/useProfileEditor';
import LocationStep from './LocationStep';
import PaceStep from './PaceStep';
import UnitStep from './UnitStep';

const OnboardingScreen = (): ReactElement => {
  const {profile, changeProfile} = useProfileEditor();
  const [step, setStep] = useState<'unit' | 'pace' | 'location'>('unit');
  const [unit, setUnit] = useState(profile.unit);
  const [pacesByUnit, setPacesByUnit] = useState<
    Partial<Record<Unit, DurationText>>
  >({});
  const defaults = createDefaultProfile(unit);
  const pace = pacesByUnit[unit] ?? createDurationText(defaults.defaultPaceSec);

  const handleFinish = () =>
    changeProfile({
      ...defaults,
      defaultPaceSec: paceSchema.parse(pace),
      onboarded: true,
    });

  switch (step) {
    case 'unit':
      return (
        <UnitStep
          unit={unit}
          onChange={setUnit}
          onNext={() => setStep('pace')}
        />
      );
    case 'pace':
      return (
        <PaceStep
          unit={unit}
          pace={pace}
          onChange={newPace =>
            setPacesByUnit({...pacesByUnit, [unit]: newPace})
          }
          onBack={() => setStep('unit')}
          onNext={() => setStep('location')}
        />
      );
    case 'location':
      return (
        <LocationStep onBack={() => setStep('pace')} onFinish={handleFinish} />
      );
  }
};

export default OnboardingScreen;
