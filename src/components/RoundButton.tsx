import type {ReactElement} from 'react';
import IconCircle, {type IconCircleProps} from './IconCircle';
import PressableView from './PressableView';

interface RoundButtonProps extends IconCircleProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

const RoundButton = ({
  label,
  onPress,
  isDisabled,
  tone,
  ...circleProps
}: RoundButtonProps): ReactElement => (
  <PressableView
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}>
    <IconCircle {...circleProps} tone={isDisabled ? 'disabled' : tone} />
  </PressableView>
);

export default RoundButton;
