import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import type {Activity} from '../../domain/activity';
import {getPaceDefaults, suggestDefaultPaceSec} from '../../domain/defaultPace';
import {formatPace, formatPaceWithUnit} from '../../domain/format';
import {useProfileEditor} from '../hooks/useProfileEditor';

interface DefaultPaceOfferProps {
  activity: Activity;
}

const DefaultPaceOffer = ({
  activity,
}: DefaultPaceOfferProps): ReactElement | null => {
  const {profile, changePaceDefaults} = useProfileEditor();
  const paceSec = suggestDefaultPaceSec(activity);
  if (paceSec === null) {
    return null;
  }

  const paceText = formatPaceWithUnit(paceSec, activity.unit);
  return getPaceDefaults(profile).defaultPaceSec === paceSec ? (
    <Card>
      <AppText accessibilityLiveRegion="polite">{`Your quick runs now aim for ${paceText}.`}</AppText>
    </Card>
  ) : (
    <Card>
      <AppText>{`You averaged ${paceText} with a target of ${formatPace(activity.targetPaceSec)}. Did that feel right?`}</AppText>
      <Button
        tone="accent"
        label={`Make ${formatPace(paceSec)} my default`}
        onPress={() => changePaceDefaults({defaultPaceSec: paceSec})}
      />
    </Card>
  );
};

export default DefaultPaceOffer;
