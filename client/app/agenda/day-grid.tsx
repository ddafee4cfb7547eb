import type { Agenda } from '@aprumo/domain/api/agenda';
import { startOfDay, type Day } from '@aprumo/domain/days';
import {
  HOUR_MIN,
  ROW_MIN,
  gridHours,
  gridRows,
} from '@aprumo/domain/schedule/day-grid';
import {
  memo,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { useRefreshControl } from '../../components/use-refresh-control';
import { useWidth } from '../../components/use-width';
import { useWorkplace } from '../../hooks/use-workplace';
import { BarberColumn, type GridTaps } from './barber-column';
import { styles } from './day-grid-styles';
import { BarberNames, HourLabels } from './grid-edges';
import { createGridScale } from './grid-scale';

interface DayGridProps extends GridTaps {
  agenda: Agenda;
  onRefresh: () => unknown;
}

const SCROLL_EVENT_CONFIG = { useNativeDriver: Platform.OS !== 'web' };

/** Mounts the first `initialCount` children at once, and the others in a deferred render. */
function DeferredColumns({
  initialCount,
  children,
}: {
  initialCount: number;
  children: ReactElement[];
}): ReactElement[] {
  const mountedCount = useDeferredValue(children.length, initialCount);
  return children.slice(0, mountedCount);
}

function MeasuredGrid({
  agenda: { date, columns, items },
  width,
  onRefresh,
  ...handlers
}: DayGridProps & { width: number }): ReactElement {
  const { now, role } = useWorkplace();
  const { fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrollY] = useState(() => new Animated.Value(0));
  const scrollRef = useRef<ScrollView>(null);
  const scrolledDate = useRef<Day>(null);

  const visits = items.filter(({ status }) => status !== 'cancelled');
  const hours = gridHours(columns, visits);
  const scale = createGridScale(hours, columns.length, width, fontScale);
  const minute = now - startOfDay(date);
  const isNowVisible = hours.start <= minute && minute < hours.end;

  function resetScrollOnNewDate(): void {
    if (scrolledDate.current === date) return;
    scrolledDate.current = date;
    scrollY.setValue(0);
    if (!isNowVisible) return;
    const previousRowStart = minute - (minute % ROW_MIN) - ROW_MIN;
    const { top } = scale.getBounds({ start: previousRowStart, end: minute });
    scrollRef.current?.scrollTo({ y: top, animated: false });
  }

  // Translating the hour labels by `scrollX` keeps them at the left edge.
  const pinnedStyle = [
    styles.pinned,
    { width: scale.hoursWidth, transform: [{ translateX: scrollX }] },
  ];
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrollX } } }],
        SCROLL_EVENT_CONFIG,
      )}
    >
      <View>
        {role === 'owner' && (
          <View style={styles.names}>
            <Animated.View style={pinnedStyle} />
            <BarberNames columns={columns} scale={scale} />
          </View>
        )}
        <Animated.ScrollView
          // Only the vertical offset resets: the same barbers stay in view on the next date.
          key={date}
          scrollEventThrottle={1}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { y: scrollY } } }],
            SCROLL_EVENT_CONFIG,
          )}
          ref={scrollRef}
          tabIndex={0}
          nestedScrollEnabled
          refreshControl={refreshControl}
          onContentSizeChange={resetScrollOnNewDate}
          style={styles.grid}
        >
          <View style={[styles.day, { height: scale.getBounds(hours).height }]}>
            {gridRows(hours).map((row) => (
              <View
                key={row.start}
                style={[
                  styles.rule,
                  row.end % HOUR_MIN > 0 && styles.halfHourRule,
                  scale.getBounds(row),
                ]}
              />
            ))}
            {isNowVisible && (
              <View
                style={[
                  styles.now,
                  { top: scale.getBounds({ start: minute, end: minute }).top },
                ]}
              />
            )}
            <Animated.View style={pinnedStyle}>
              <HourLabels scale={scale} now={isNowVisible ? minute : null} />
            </Animated.View>
            <DeferredColumns
              initialCount={Math.ceil(width / scale.columnWidth)}
            >
              {columns.map((column) => (
                <BarberColumn
                  key={column.barberId}
                  column={column}
                  visits={visits.filter(
                    ({ barberId }) => barberId === column.barberId,
                  )}
                  date={date}
                  now={now}
                  scale={scale}
                  scrollY={scrollY}
                  {...handlers}
                />
              ))}
            </DeferredColumns>
          </View>
        </Animated.ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

/** A day with one column per barber. Opening a sheet over it redraws none of its cells. */
export const DayGrid = memo(function DayGrid(
  props: DayGridProps,
): ReactElement {
  const [width, onLayout] = useWidth();
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {width > 0 && <MeasuredGrid width={width} {...props} />}
    </View>
  );
});
