import type { Notice } from '@aprumo/domain/api/notices';
import { dayOf, timeOf, wallAtOffset } from '@aprumo/domain/days';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { IconCircle } from '../../components/icon';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { useShopClock } from '../../hooks/use-now';
import { usePalette } from '../../theme/accent';
import { radii } from '../../theme/tokens';
import { kindsOfNotice } from './notice-kinds';

interface NoticeCardProps {
  notice: Notice;
  onPress: () => void;
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { main, border } = usePalette();
  const { icon, tone } = kindsOfNotice[notice.kind];
  // When it arrived is the one time that belongs to the phone's own zone.
  const received = new Date(notice.createdAt);
  const phoneOffsetMin = -received.getTimezoneOffset();
  const wall = wallAtOffset(received, phoneOffsetMin);
  const { today } = useShopClock(phoneOffsetMin);
  return (
    <Card onPress={onPress} style={!notice.read && { borderColor: border }}>
      <Row align="flex-start">
        <IconCircle name={icon} tone={notice.read ? 'neutral' : tone} />
        <Stack gap="xs" grow>
          <Row gap="sm">
            <Text
              variant="card"
              weight={notice.read ? 'medium' : 'semibold'}
              grow
            >
              {notice.title}
            </Text>
            {!notice.read && (
              <View
                role="img"
                aria-label={t('notices.unread')}
                style={[styles.dot, { backgroundColor: main }]}
              />
            )}
          </Row>
          <Text>{notice.body}</Text>
          <Text variant="caption">
            {t('notices.receivedAt', {
              day: capitalize(formatRelativeDay(dayOf(wall), today)),
              time: timeOf(wall),
            })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
