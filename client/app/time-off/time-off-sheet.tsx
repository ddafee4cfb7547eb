import { DAY_MIN, minutesOf, timeOf, type Day } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import type { FieldProblem, Parsed } from '@aprumo/domain/typed/parsed';
import { parseEndTime, parseTime } from '@aprumo/domain/typed/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { DateField } from '../../components/date-field';
import { Grid } from '../../components/layout';
import { Segmented } from '../../components/segmented';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { TimeField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useScheduleWrite } from '../../hooks/use-schedule-write';
import { useWorkplace } from '../../hooks/use-workplace';

interface TimeOffSheetProps {
  barberId: string;
  barberName?: string;
  date?: Day;
  /** Starts the form as one hour from this time, instead of as whole days. */
  time?: string;
  onClose: () => void;
}

const EXTENTS = ['hours', 'days'] as const;

const hourAfter = (time: string): string =>
  timeOf(Math.min(minutesOf(time) + 60, DAY_MIN));

/** Blocks a barber's time, from part of a day to a holiday. */
export function TimeOffSheet({
  barberId,
  barberName,
  date,
  time,
  onClose,
}: TimeOffSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const [extent, setExtent] = useState(EXTENTS[time ? 0 : 1]);
  const [initial] = useState({
    from: date ?? today,
    to: date ?? today,
    startTime: time ?? '',
    endTime: time ? hourAfter(time) : '',
    reason: '',
  });
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const edit = (changes: Partial<typeof form>): void =>
    setForm((current) => ({ ...current, ...changes }));

  const save = useScheduleWrite(
    'POST /shops/:shopId/barbers/:barberId/time-off',
    {
      onSuccess() {
        toast.success(t('team.timeOff.saved'));
        onClose();
      },
    },
  );

  const start = parseTime(form.startTime);
  const end = parseEndTime(form.endTime);
  const problem = (typed: Parsed<string>): FieldProblem | undefined =>
    tried && !typed.ok ? typed : undefined;

  function submit(): void {
    const params = { shopId, barberId };
    const { from, to, reason } = form;
    setTried(true);
    if (extent === 'days') {
      save.mutate({ params, body: { from, to, reason } });
    } else if (start.ok && end.ok) {
      const times = { startTime: start.value, endTime: end.value };
      save.mutate({ params, body: { from, to: from, reason, ...times } });
    }
  }

  const firstDay = (
    <DateField
      label={t(extent === 'days' ? 'team.timeOff.from' : 'team.timeOff.day')}
      value={form.from}
      min={today}
      error={save.fieldError('from')}
      onChange={(from) => edit({ from, to: from > form.to ? from : form.to })}
    />
  );

  return (
    <Sheet
      title={t('team.timeOff.title')}
      subtitle={barberName}
      dirty={JSON.stringify(form) !== JSON.stringify(initial)}
      onClose={onClose}
      footer={
        <>
          <WriteError write={save} fields={Object.keys(form)} />
          <Button
            label={t('team.timeOff.submit')}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Segmented
        options={EXTENTS.map((value) => ({
          value,
          label: t(`team.timeOff.${value}`),
        }))}
        value={extent}
        onChange={setExtent}
      />
      {extent === 'days' ? (
        <Grid>
          {firstDay}
          <DateField
            label={t('team.timeOff.to')}
            value={form.to}
            min={form.from}
            error={save.fieldError('to')}
            onChange={(to) => edit({ to })}
          />
        </Grid>
      ) : (
        <>
          {firstDay}
          <Grid>
            <TimeField
              label={t('team.timeOff.startTime')}
              value={form.startTime}
              error={problem(start)}
              onChangeText={(startTime) => edit({ startTime })}
            />
            <TimeField
              label={t('team.timeOff.endTime')}
              value={form.endTime}
              error={problem(end) ?? save.fieldError('endTime')}
              onChangeText={(endTime) => edit({ endTime })}
            />
          </Grid>
        </>
      )}
      <TextField
        label={t('team.timeOff.reason')}
        placeholder={t('team.timeOff.reasonExample')}
        hint={t('team.timeOff.reasonHint')}
        optional
        maxLength={limits.nameLength}
        value={form.reason}
        error={save.fieldError('reason')}
        onChangeText={(reason) => edit({ reason })}
      />
    </Sheet>
  );
}
