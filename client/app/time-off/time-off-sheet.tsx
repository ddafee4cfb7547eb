import { DAY_MIN, minutesOf, timeOf, type Day } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import { readForm } from '@aprumo/domain/typed/form';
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
import { useDraft } from '../../hooks/use-draft';
import { useProblems } from '../../hooks/use-problems';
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
  const { draft, change, dirty } = useDraft({
    from: date ?? today,
    to: date ?? today,
    startTime: time ?? '',
    endTime: time ? hourAfter(time) : '',
    reason: '',
  });
  const save = useScheduleWrite(
    'POST /shops/:shopId/barbers/:barberId/time-off',
    {
      onSuccess() {
        toast.success(t('team.timeOff.saved'));
        onClose();
      },
    },
  );

  const { errorOf, submit } = useProblems(save.fieldError);

  function send(): void {
    const { from, to, reason } = draft;
    const form = readForm((field) =>
      extent === 'days'
        ? { from, to, reason }
        : {
            from,
            to: from,
            startTime: field('startTime', parseTime(draft.startTime)),
            endTime: field('endTime', parseEndTime(draft.endTime)),
            reason,
          },
    );
    submit(form, (body) => save.mutate({ params: { shopId, barberId }, body }));
  }

  const firstDay = (
    <DateField
      label={t(extent === 'days' ? 'team.timeOff.from' : 'team.timeOff.day')}
      value={draft.from}
      min={today}
      error={errorOf('from')}
      onChange={(from) =>
        change({ from, to: from > draft.to ? from : draft.to })
      }
    />
  );

  return (
    <Sheet
      title={t('team.timeOff.title')}
      subtitle={barberName}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <WriteError write={save} fields={Object.keys(draft)} />
          <Button
            label={t('team.timeOff.submit')}
            busy={save.isPending}
            onPress={send}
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
            value={draft.to}
            min={draft.from}
            error={errorOf('to')}
            onChange={(to) => change({ to })}
          />
        </Grid>
      ) : (
        <>
          {firstDay}
          <Grid>
            <TimeField
              label={t('team.timeOff.startTime')}
              value={draft.startTime}
              error={errorOf('startTime')}
              onChangeText={(startTime) => change({ startTime })}
            />
            <TimeField
              label={t('team.timeOff.endTime')}
              value={draft.endTime}
              error={errorOf('endTime')}
              onChangeText={(endTime) => change({ endTime })}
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
        value={draft.reason}
        error={errorOf('reason')}
        onChangeText={(reason) => change({ reason })}
      />
    </Sheet>
  );
}
