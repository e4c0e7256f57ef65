import type {ReactElement} from 'react';
import {colors, sharedStyles} from '../theme';
import Icon, {type IconName} from './Icon';
import PressableView from './PressableView';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = colors.primary,
  isDisabled,
}: IconButtonProps): ReactElement => (
  <PressableView
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={sharedStyles.centered}>
    <Icon name={icon} color={isDisabled ? colors.tabBar : color} />
  </PressableView>
);

export default IconButton;
