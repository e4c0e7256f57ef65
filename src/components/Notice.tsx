import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, fontSizes, radii, sharedStyles, spacing} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import TextButton from './TextButton';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface NoticeProps {
  title: string;
  message: string;
  icon?: IconName;
  actions?: NoticeAction[];
}

/** A problem, with its next steps. */
const Notice = ({
  title,
  message,
  icon = 'triangle-exclamation',
  actions = [],
}: NoticeProps): ReactElement => (
  <View style={[styles.notice, actions.length > 0 && styles.noticeWithActions]}>
    <View accessible role="alert" aria-live="polite" style={styles.text}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={fontSizes.md} color={colors.text} />
        <AppText variant="strong" style={sharedStyles.fill}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.textBody}>
        {message}
      </AppText>
    </View>
    <View style={styles.actions}>
      {actions.map(action => (
        <TextButton key={action.label} {...action} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.notice,
  },
  noticeWithActions: {paddingBottom: 0},
  text: {gap: spacing.xs},
  titleRow: {...sharedStyles.row, gap: spacing.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
});

export default Notice;
