import { minutesOf, timeOf } from '@aprumo/domain/days';
import { formatShortDay } from '@aprumo/domain/format/days';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { formatPhone } from '@aprumo/domain/format/phone';
import { capitalize, firstName } from '@aprumo/domain/format/text';
import { limits } from '@aprumo/domain/limits';
import { doesAll } from '@aprumo/domain/schedule/workday';
import { totals } from '@aprumo/domain/visit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/button';
import { ValueRow } from '../../components/detail-rows';
import { Field } from '../../components/field';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/query-view';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { PhoneField } from '../../components/typed-fields';
import { useAgenda, useSavedShop } from '../../hooks/use-agenda';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useWorkplace } from '../../hooks/use-workplace';
import { TimeOffSheet } from '../time-off/time-off-sheet';
import { BarberChoice, SeatError, WhenFields } from '../visit/seat-fields';
import { useBookAnyway, useSeat, type Seat } from '../visit/use-seat';
import { ServiceChoice } from './service-choice';
import { WalkInSuggestions } from './walk-in-suggestions';

const BLANK = { walkInName: '', walkInPhone: '', note: '' };

interface WalkInSheetProps {
  seat: Seat;
  onClose: () => void;
}

/** Books someone at the counter or on the phone. A name and a service are enough. */
export function WalkInSheet({
  seat: tapped,
  onClose,
}: WalkInSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const shop = useSavedShop();
  const bookAnyway = useBookAnyway();
  const phoneField = useRef<TextInput>(null);
  const [form, setForm] = useState(BLANK);
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const [pickedName, setPickedName] = useState('');
  const [tried, setTried] = useState(false);
  const [blocking, setBlocking] = useState(false);

  const book = useApiMutation('POST /shops/:shopId/appointments', {
    onSuccess({ customerName, time }) {
      toast.success(
        t('agenda.walkIn.booked', { name: firstName(customerName), time }),
      );
      onClose();
    },
    async onError(error, { params, body }): Promise<void> {
      // The field can be out of view, and focusing brings it in.
      if (error.details.fields?.walkInPhone) phoneField.current?.focus();
      if (await bookAnyway(error))
        book.mutate({ params, body: { ...body, outsideHours: true } });
    },
  });
  function clearRefusal(): void {
    if (book.isError) book.reset();
  }
  function edit(changes: Partial<typeof form>): void {
    setForm({ ...form, ...changes });
    clearRefusal();
  }
  const seat = useSeat(tapped, clearRefusal);
  const { barberId, date, at } = seat;
  const columns = useAgenda(tapped.date).data?.columns ?? [];
  const barber = columns.find((column) => column.barberId === barberId);

  const offered = (shop.data?.services ?? []).filter(
    ({ id, archived }) => !archived && (!barber || doesAll(barber, [id])),
  );
  const chosen =
    offered.length === 1
      ? offered
      : tappedIds.flatMap((id) =>
          offered.filter((service) => service.id === id),
        );
  const serviceIds = chosen.map(({ id }) => id);
  const { durationMin, priceCents } = totals(chosen);
  const typed = Object.values(form).some(Boolean);

  function submit(): void {
    setTried(true);
    if (!at || chosen.length === 0) return;
    book.mutate({
      params: { shopId },
      body: { ...form, barberId, serviceIds, start: at.start },
    });
  }

  if (blocking) {
    return (
      <TimeOffSheet
        barberId={barberId}
        barberName={barber?.name}
        date={date}
        time={at?.time}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <>
      <SeatError write={book} fields={['walkInName', 'walkInPhone']} />
      {at && chosen.length > 0 && (
        <ValueRow
          label={t('agenda.walkIn.until', {
            duration: formatDuration(durationMin),
            endTime: timeOf(minutesOf(at.time) + durationMin),
          })}
          value={formatMoney(priceCents)}
          color="money"
        />
      )}
      <Row gap="sm">
        {!typed && (
          <Button
            label={t('agenda.walkIn.block')}
            icon="slash"
            variant="outline"
            tone="neutral"
            onPress={() => setBlocking(true)}
          />
        )}
        <Button
          label={t('agenda.walkIn.book')}
          grow
          busy={book.isPending}
          disabled={!at}
          onPress={submit}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={t('agenda.walkIn.title')}
      subtitle={t('agenda.walkIn.seat', {
        day:
          date === today ? t('common.today') : capitalize(formatShortDay(date)),
        time: at?.time ?? '--:--',
        barber: barber?.name ?? '',
      })}
      dirty={typed}
      tall
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t('agenda.walkIn.name')}
        value={form.walkInName}
        error={book.fieldError('walkInName')}
        maxLength={limits.nameLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(walkInName) => edit({ walkInName })}
      />
      {form.walkInName !== pickedName && (
        <WalkInSuggestions
          typed={form.walkInName}
          onPick={({ name, phone }) => {
            edit({
              walkInName: name,
              walkInPhone: formatPhone(phone ?? ''),
            });
            setPickedName(name);
          }}
        />
      )}
      <Field
        label={t('agenda.walkIn.services')}
        error={
          tried && chosen.length === 0 ? t('agenda.walkIn.chooseService') : null
        }
      >
        <QueryView query={shop}>
          {() => (
            <ServiceChoice
              services={offered}
              chosenIds={serviceIds}
              onChange={setTappedIds}
            />
          )}
        </QueryView>
      </Field>
      <WhenFields seat={seat} />
      {columns.length > 1 && (
        <BarberChoice
          seat={seat}
          serviceIds={serviceIds}
          durationMin={durationMin || limits.slotStepMin}
        />
      )}
      <PhoneField
        ref={phoneField}
        label={t('agenda.walkIn.phone')}
        optional
        value={form.walkInPhone}
        error={book.fieldError('walkInPhone')}
        autoComplete="off"
        onChangeText={(walkInPhone) => edit({ walkInPhone })}
      />
      <TextField
        label={t('visit.note')}
        optional
        multiline
        value={form.note}
        maxLength={limits.noteLength}
        onChangeText={(note) => edit({ note })}
      />
    </Sheet>
  );
}
