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
}

/** Why `write` failed, or why the selected time became unavailable. */
export function ConfirmProblem<Result, Input>({
  write,
  lost,
}: ConfirmProblemProps<Result, Input>): ReactElement | null {
  const { t } = useTranslation();
  // The sign-in sheet that opens after a 401 already shows the message.
  if (write.error?.status === 401) return null;
  if (write.error?.code === 'timeout') {
    const message = `${write.errorText} ${t('booking.confirm.mayBeSaved')}`;
    return <Banner tone="danger" message={message} />;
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
  timedOut: boolean;
  onConfirm: () => void;
}

export function ConfirmBar({
  total,
  slot,
  utcOffsetMin,
  busy,
  timedOut,
  onConfirm,
}: ConfirmBarProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopClock(utcOffsetMin);
  const nextStepHint = t(
    `booking.confirm.${total ? 'needsTime' : 'needsService'}`,
  );
  const submitLabel = t(timedOut ? 'common.retry' : 'common.confirm');
  return (
    <>
      <Row wrap justify="space-between">
        <Stack gap="none" aria-live="polite" style={styles.summary}>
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
              : nextStepHint}
          </Text>
        </Stack>
        <Button
          label={total && !slot ? t('booking.confirm.seeTimes') : submitLabel}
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
  // The button keeps its size as the summary beside it changes.
  summary: { minWidth: '50%' },
});
