import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ActivityRow from '../components/ActivityRow';
import WeeklyDistanceCard from '../components/charts/WeeklyDistanceCard';
import WeeklyPaceCard from '../components/charts/WeeklyPaceCard';
import EmptyState from '../components/EmptyState';
import QueryFallback from '../components/QueryFallback';
import SegmentedControl from '../components/SegmentedControl';
import TabScreen from '../components/TabScreen';
import type {ActivityFilter} from '../database/activityRepository';
import type {Activity} from '../domain/activity';
import {PLAN_TYPE_LABELS} from '../domain/plans/planText';
import {useAppNavigation} from '../navigation/routes';
import {useAppSelector} from '../store/hooks';
import {
  useGetActivitiesInfiniteQuery,
  useGetWeekTotalsQuery,
} from '../store/queries';
import {selectUnit} from '../store/selectors';
import {spacing} from '../theme';

const FILTER_LABELS: Record<ActivityFilter, string> = {
  all: 'All',
  ...PLAN_TYPE_LABELS,
};

const HistoryScreen = (): ReactElement => {
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const activitiesQuery = useGetActivitiesInfiniteQuery(filter);
  const weeksQuery = useGetWeekTotalsQuery(filter);
  const weeks = weeksQuery.currentData;
  const pages = activitiesQuery.currentData?.pages;
  const activities = useMemo(() => pages?.flat() ?? [], [pages]);

  const handleEndReached = () => {
    if (activitiesQuery.hasNextPage) {
      activitiesQuery.fetchNextPage();
    }
  };

  const renderActivity = ({item}: {item: Activity}) => (
    <View style={styles.item}>
      <ActivityRow
        activity={item}
        unit={unit}
        onPress={() =>
          navigation.navigate('ActivityDetail', {activityId: item.id})
        }
      />
    </View>
  );

  const trends = weeks ? (
    <>
      <WeeklyDistanceCard weeks={weeks} unit={unit} />
      <WeeklyPaceCard weeks={weeks} unit={unit} />
    </>
  ) : (
    <QueryFallback subject="your trends" query={weeksQuery} />
  );

  return (
    <TabScreen title="History" isScrollable={false}>
      <View style={styles.item}>
        <SegmentedControl
          label="Run type"
          options={FILTER_LABELS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        key={filter}
        data={activities}
        keyExtractor={activity => activity.id}
        renderItem={renderActivity}
        onEndReached={handleEndReached}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          activities.length > 0 ? (
            <View style={styles.item}>{trends}</View>
          ) : null
        }
        ListFooterComponent={
          <View style={styles.item}>
            {(!pages || activitiesQuery.isError) && (
              <QueryFallback subject="your runs" query={activitiesQuery} />
            )}
            {pages && activities.length === 0 && (
              <EmptyState
                icon="person-running"
                message={
                  filter === 'all'
                    ? 'Your runs will appear here.'
                    : `Your ${filter} runs will appear here.`
                }
              />
            )}
          </View>
        }
      />
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  item: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md / 2,
  },
});

export default HistoryScreen;
