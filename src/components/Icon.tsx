import FontAwesome, {
  type FontAwesomeFreeSolidIconName,
} from '@react-native-vector-icons/fontawesome-free-solid/static';
import type {ReactElement} from 'react';
import {colors, fontSizes} from '../theme';

export type IconName = FontAwesomeFreeSolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
const Icon = ({
  name,
  size = fontSizes.xl,
  color = colors.primary,
}: IconProps): ReactElement => (
  <FontAwesome aria-hidden name={name} size={size} color={color} />
);

export default Icon;
