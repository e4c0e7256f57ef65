import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sharedStyles, sizes} from '../theme';
import AppText from './AppText';
import type {IconName} from './Icon';
import IconCircle from './IconCircle';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
}

const FeatureRow = ({
  icon,
  title,
  description,
}: FeatureRowProps): ReactElement => (
  <View accessible style={sharedStyles.row}>
    <IconCircle icon={icon} tone="tinted" size={sizes.touchTarget} />
    <View style={sharedStyles.fill}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption">{description}</AppText>
    </View>
  </View>
);

export default FeatureRow;
