import { formatNearDay } from '@aprumo/domain/format/days';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { WriteError } from '../../../components/write-error';
import type { Write } from '../../../hooks/use-api-mutation';
import { useShopClock } from '../../../hooks/use-now';
import { useDeadlineText } from '../appointments/use-deadline-text';
import type { BookingChoice, ChosenSlot } from './use-booking-choice';

interface ConfirmProblemProps<Result, Input> {
  write: Write<Result, Input>;
  lost: BookingChoice['lost'];
  onRetry: () => void;
}

/** Why Confirm failed, or why the time that was picked is picked no more. */
export function ConfirmProblem<Result, Input>({
  write,
  lost,
  onRetry,
}: ConfirmProblemProps<Result, Input>): ReactElement | null {
  const { t } = useTranslation();
  // The sign-in sheet that opens after a 401 already shows the message.
  if (write.error?.status === 401) return null;
  if (write.error?.code === 'timeout') {
    const errorText = `${write.errorText} ${t('booking.confirm.mayBeSaved')}`;
    return <WriteError write={{ ...write, errorText }} onRetry={onRetry} />;
  }
  if (write.isError || !lost) return <WriteError write={write} />;
  return lost.why === 'no_longer_fits' ? (
    <Banner
      tone="warning"
      message={t('booking.when.no_longer_fits', { time: lost.time })}
    />
  ) : (
    <Banner tone="danger" message={t(`booking.errors.${lost.why}`)} />
  );
}

function Deadline(props: {
  start: string;
  utcOffsetMin: number;
}): ReactElement {
  return (
    <Text variant="caption" align="center">
      {useDeadlineText(props.start, props.utcOffsetMin)}
    </Text>
  );
}

interface ConfirmBarProps {
  total: { priceCents: number; durationMin: number } | undefined;
  slot: ChosenSlot | undefined;
  utcOffsetMin: number;
  busy: boolean;
  onConfirm: () => void;
}

export function ConfirmBar({
  total,
  slot,
  utcOffsetMin,
  busy,
  onConfirm,
}: ConfirmBarProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopClock(utcOffsetMin);
  const missing = t(`booking.confirm.${total ? 'needsTime' : 'needsService'}`);
  return (
    <>
      <Row wrap justify="space-between">
        <Stack gap="none" aria-live="polite" style={styles.words}>
          {total && (
            <Row gap="sm" align="baseline">
              <Text variant="section" tabular>
                {formatMoney(total.priceCents)}
              </Text>
              <Text variant="caption">{formatDuration(total.durationMin)}</Text>
            </Row>
          )}
          <Text color={slot ? 'accent' : 'secondary'} weight="medium">
            {slot
              ? t('booking.dayAndTime', {
                  day: capitalize(formatNearDay(slot.date, today)),
                  time: slot.time,
                })
              : missing}
          </Text>
        </Stack>
        <Button
          label={t(
            total && !slot ? 'booking.confirm.seeTimes' : 'common.confirm',
          )}
          disabled={!total}
          variant={slot ? 'solid' : 'soft'}
          busy={busy}
          onPress={onConfirm}
          grow
        />
      </Row>
      {slot && <Deadline start={slot.start} utcOffsetMin={utcOffsetMin} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its size as the words beside it change.
  words: { minWidth: '50%' },
});
