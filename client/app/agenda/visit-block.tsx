import type { Appointment } from '@aprumo/domain/api/appointments';
import { startOfDay, type WallMinute } from '@aprumo/domain/days';
import { firstName } from '@aprumo/domain/format/text';
import { ROW_MIN, type Block } from '@aprumo/domain/schedule/day-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Row } from '../../components/layout';
import { Tap } from '../../components/tap';
import { usePalette } from '../../theme/accent';
import { radii, space } from '../../theme/tokens';
import { personOf, serviceNames, visitLook } from '../visit/visit-look';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';

interface VisitBlockProps {
  block: Block<Appointment>;
  scale: GridScale;
  now: WallMinute;
  onPress: () => void;
}

/** From this width on, the whole name and the status are written out. */
const ROOMY_WIDTH = 140;
const TWO_LINES_MIN = 20;

export function VisitBlock({
  block,
  scale,
  now,
  onPress,
}: VisitBlockProps): ReactElement {
  const { t } = useTranslation();
  const { visit, lane } = block;
  // A no-show steps aside while its time can still be given to someone else.
  const vacated =
    visit.status === 'no_show' && startOfDay(visit.date) + block.end > now;
  const lanes = Math.max(block.lanes, vacated ? 2 : 1);
  const { label, icon, tone } = visitLook(visit, now);
  const { main, tint, border } = usePalette(tone);
  const width = (scale.columnWidth - 1) / lanes;
  const roomy = width >= ROOMY_WIDTH;
  return (
    <Tap
      aria-label={t('agenda.block', {
        time: visit.time,
        person: personOf(visit),
        services: serviceNames(visit),
        barber: visit.barberName,
        status: label,
      })}
      onPress={onPress}
      style={[styles.place, scale.place(block), { left: lane * width, width }]}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: tint, borderColor: border, borderLeftColor: main },
        ]}
      >
        <Row gap="xxs">
          <GridText
            weight="semibold"
            color="heading"
            struck={visit.status === 'no_show'}
            grow
          >
            {roomy ? personOf(visit) : firstName(personOf(visit))}
          </GridText>
          {visit.note && lanes === 1 ? (
            <Icon name="message-square" size={12} color="warning" />
          ) : null}
          {visit.durationMin < TWO_LINES_MIN && (
            <Icon name={icon} size={12} color={tone} />
          )}
        </Row>
        {visit.durationMin >= ROW_MIN && (
          <GridText weight="regular" color="body">
            {serviceNames(visit)}
          </GridText>
        )}
        {visit.durationMin >= TWO_LINES_MIN && (
          <Row gap="xs">
            <Icon name={icon} size={12} color={tone} />
            {(roomy || lanes === 1) && (
              <GridText color={tone}>
                {roomy ? `${visit.time} · ${label}` : visit.time}
              </GridText>
            )}
          </Row>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    minHeight: space.xl,
    paddingHorizontal: space.xxs,
    paddingTop: 1,
    paddingBottom: space.xxs,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: space.xs,
    paddingRight: space.xxs,
    paddingTop: space.xxs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderLeftWidth: 3,
  },
});
