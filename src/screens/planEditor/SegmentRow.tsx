import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import Icon from '../../components/Icon';
import PressableView from '../../components/PressableView';
import {
  formatSegmentOverview,
  SEGMENT_KIND_LABELS,
} from '../../domain/plans/planText';
import {
  SEGMENT_SCHEMAS,
  type SegmentDraft,
} from '../../domain/plans/segmentDraft';
import type {Unit} from '../../domain/units';
import {colors, fontSizes, radii, sharedStyles, spacing} from '../../theme';

interface SegmentRowProps {
  segmentNumber: number;
  draft: SegmentDraft;
  unit: Unit;
  isExpanded: boolean;
  onToggle: () => void;
  /** The segment's fields, shown while `isExpanded`. */
  children: ReactNode;
}

const SegmentRow = ({
  segmentNumber,
  draft,
  unit,
  isExpanded,
  onToggle,
  children,
}: SegmentRowProps): ReactElement => {
  const {data: segment, error} = SEGMENT_SCHEMAS[unit].safeParse(draft);
  const kindLabel = SEGMENT_KIND_LABELS[draft.kind];
  const overview = segment && formatSegmentOverview(segment, unit);
  const errorMessage = error?.issues[0]?.message;

  return (
    <View style={styles.row}>
      <PressableView
        aria-label={`Segment ${segmentNumber}, ${kindLabel}, ${overview ?? errorMessage}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}>
        <AppText variant="heading" color={colors.primary}>
          {segmentNumber}
        </AppText>
        <View style={sharedStyles.fill}>
          <AppText variant="strong">{kindLabel}</AppText>
          {!isExpanded &&
            (segment ? (
              <AppText variant="caption">{overview}</AppText>
            ) : (
              <FieldError message={errorMessage} />
            ))}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={fontSizes.md}
        />
      </PressableView>
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    ...sharedStyles.shadow,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  header: {
    ...sharedStyles.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fields: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default SegmentRow;
