import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sharedStyles, spacing} from '../theme';
import AppText from './AppText';

interface CardProps {
  title?: string;
  /** Shown opposite `title`. */
  note?: string;
  children: ReactNode;
}

const Card = ({title, note, children}: CardProps): ReactElement => (
  <View style={styles.card}>
    {title !== undefined && (
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {note !== undefined && <AppText variant="caption">{note}</AppText>}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...sharedStyles.shadow,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  title: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default Card;
