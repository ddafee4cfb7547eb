import type { Appointment } from '@aprumo/domain/api/appointments';
import type { WallMinute } from '@aprumo/domain/days';
import { firstName } from '@aprumo/domain/format/text';
import { ROW_MIN } from '@aprumo/domain/schedule/day-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Animated } from 'react-native';
import { Icon } from '../../components/icon';
import { Row } from '../../components/layout';
import { Tap } from '../../components/tap';
import { usePalette } from '../../theme/accent';
import { radii, space } from '../../theme/tokens';
import {
  personOf,
  serviceNames,
  visitLook,
  type VisitLook,
} from '../visit/visit-look';
import type { BlockLayout } from './block-layout';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';
import { StickyLabel } from './sticky-label';

/** The minimum block width for the full name and the status text. */
const WIDE_BLOCK_WIDTH = 140;
/** Below this block width, the start time and the note icon are omitted. */
const NARROW_BLOCK_WIDTH = 70;
const TWO_LINES_MIN = 20;

interface BlockLabelProps {
  visit: Appointment;
  look: VisitLook;
  width: number;
}

function BlockLabel({
  visit,
  look: { label, icon, tone },
  width,
}: BlockLabelProps): ReactElement {
  const isWide = width >= WIDE_BLOCK_WIDTH;
  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const hasServiceLine = visit.durationMin >= ROW_MIN;
  return (
    <>
      <Row gap="xxs">
        <GridText
          weight="semibold"
          color="heading"
          struck={visit.status === 'no_show'}
          grow
        >
          {isWide ? personOf(visit) : firstName(personOf(visit))}
          {isWide && !hasServiceLine && (
            <GridText weight="regular" color="body">
              {` · ${serviceNames(visit)}`}
            </GridText>
          )}
        </GridText>
        {visit.note && !isNarrow ? (
          <Icon name="message-square" size={12} color="warning" />
        ) : null}
        {visit.durationMin < TWO_LINES_MIN && (
          <Icon name={icon} size={12} color={tone} />
        )}
      </Row>
      {hasServiceLine && (
        <GridText weight="regular" color="body">
          {serviceNames(visit)}
        </GridText>
      )}
      {visit.durationMin >= TWO_LINES_MIN && (
        <Row gap="xs">
          <Icon name={icon} size={12} color={tone} />
          {!isNarrow && (
            <GridText color={tone}>
              {isWide ? `${visit.time} · ${label}` : visit.time}
            </GridText>
          )}
        </Row>
      )}
    </>
  );
}

interface VisitBlockProps {
  block: BlockLayout;
  scale: GridScale;
  scrollY: Animated.Value;
  now: WallMinute;
  onPress: () => void;
}

export function VisitBlock({
  block,
  scale,
  scrollY,
  now,
  onPress,
}: VisitBlockProps): ReactElement {
  const { t } = useTranslation();
  const { visit, left, width, collapsed } = block;
  const look = visitLook(visit, now);
  const { main, tint, border } = usePalette(look.tone);
  return (
    <Tap
      aria-label={t('agenda.block', {
        time: visit.time,
        person: personOf(visit),
        services: serviceNames(visit),
        barber: visit.barberName,
        status: look.label,
      })}
      onPress={onPress}
      style={[styles.container, scale.getBounds(block), { left, width }]}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: tint, borderColor: border },
          collapsed
            ? styles.collapsed
            : [styles.expanded, { borderLeftColor: main }],
        ]}
      >
        {collapsed ? (
          <Icon name={look.icon} size={12} color={look.tone} />
        ) : (
          <StickyLabel span={block} scale={scale} scrollY={scrollY}>
            <BlockLabel visit={visit} look={look} width={width} />
          </StickyLabel>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    paddingHorizontal: space.xxs,
    paddingTop: 1,
    paddingBottom: space.xxs,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  expanded: {
    paddingLeft: space.xs,
    paddingRight: space.xxs,
    paddingTop: space.xxs,
    borderLeftWidth: 3,
  },
  collapsed: { alignItems: 'center', justifyContent: 'center' },
});
