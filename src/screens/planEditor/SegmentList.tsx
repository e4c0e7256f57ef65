import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import TextButton from '../../components/TextButton';
import {LIMITS} from '../../domain/limits';
import {createDefaultSegment} from '../../domain/plans/intervalTemplates';
import {SEGMENT_LIMIT_MESSAGE} from '../../domain/plans/planDraft';
import {
  createSegmentDraft,
  type SegmentDraft,
} from '../../domain/plans/segmentDraft';
import {sortByPhase, swapSegments} from '../../domain/plans/segmentOrder';
import type {Unit} from '../../domain/units';
import {colors, sharedStyles} from '../../theme';
import SegmentFields from './SegmentFields';
import SegmentRow from './SegmentRow';

const MOVES = [
  {icon: 'arrow-up', label: 'Move up', offset: -1},
  {icon: 'arrow-down', label: 'Move down', offset: 1},
] as const;

interface SegmentListProps {
  drafts: SegmentDraft[];
  unit: Unit;
  defaultPaceSec: number;
  onChange: (drafts: SegmentDraft[]) => void;
}

/** Numbered rows in running order, of which one at a time is expanded for editing. */
const SegmentList = ({
  drafts,
  unit,
  defaultPaceSec,
  onChange,
}: SegmentListProps): ReactElement => {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  const changeDrafts = (
    newDrafts: SegmentDraft[],
    expandedDraft: SegmentDraft | null,
  ) => {
    const sortedDrafts = sortByPhase(newDrafts);
    setExpandedIndex(expandedDraft && sortedDrafts.indexOf(expandedDraft));
    onChange(sortedDrafts);
  };

  const handleAdd = () => {
    const draft = createSegmentDraft(
      createDefaultSegment(defaultPaceSec),
      unit,
    );
    changeDrafts([...drafts, draft], draft);
  };

  const renderSegment = (draft: SegmentDraft, index: number) => (
    <SegmentRow
      key={index}
      segmentNumber={index + 1}
      draft={draft}
      unit={unit}
      isExpanded={index === expandedIndex}
      onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}>
      <SegmentFields
        draft={draft}
        unit={unit}
        defaultPaceSec={defaultPaceSec}
        onChange={newDraft =>
          changeDrafts(
            drafts.map(other => (other === draft ? newDraft : other)),
            newDraft,
          )
        }
      />
      <View style={sharedStyles.row}>
        {MOVES.map(({icon, label, offset}) => {
          const swappedDrafts = swapSegments(drafts, index, index + offset);
          return (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              isDisabled={!swappedDrafts}
              onPress={() => changeDrafts(swappedDrafts ?? drafts, draft)}
            />
          );
        })}
        <IconButton
          icon="trash"
          label="Remove segment"
          color={colors.danger}
          onPress={() =>
            changeDrafts(
              drafts.filter(other => other !== draft),
              null,
            )
          }
        />
        <View style={sharedStyles.fill} />
        <TextButton label="Done" onPress={() => setExpandedIndex(null)} />
      </View>
    </SegmentRow>
  );

  return (
    <>
      {drafts.map(renderSegment)}
      {drafts.length < LIMITS.segmentCount.max ? (
        <TextButton icon="plus" label="Add segment" onPress={handleAdd} />
      ) : (
        <AppText variant="caption" isCentered>
          {SEGMENT_LIMIT_MESSAGE}
        </AppText>
      )}
    </>
  );
};

export default SegmentList;
