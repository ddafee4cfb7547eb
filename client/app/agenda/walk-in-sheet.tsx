import type { PastWalkIn } from '@aprumo/domain/api/agenda';
import { minutesOf, timeOf } from '@aprumo/domain/days';
import { formatNearDay } from '@aprumo/domain/format/days';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { formatPhone } from '@aprumo/domain/format/phone';
import { capitalize, firstName } from '@aprumo/domain/format/text';
import { limits } from '@aprumo/domain/limits';
import { doesAll } from '@aprumo/domain/schedule/workday';
import { totals } from '@aprumo/domain/visit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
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
import { useCreate } from '../../hooks/use-create';
import { useDraft } from '../../hooks/use-draft';
import { useWorkplace } from '../../hooks/use-workplace';
import { TimeOffSheet } from '../time-off/time-off-sheet';
import { BarberChoice, SlotError, WhenFields } from '../visit/slot-fields';
import {
  useConfirmOutsideHours,
  useSlotDraft,
  type Slot,
} from '../visit/use-slot-draft';
import { FreeTimeChoice } from './free-time-choice';
import { ServiceChoice } from './service-choice';
import { WalkInSuggestions } from './walk-in-suggestions';

type Contact = Pick<PastWalkIn, 'name' | 'phone'>;

function getContactFields(contact?: Contact): {
  walkInName: string;
  walkInPhone: string;
} {
  return {
    walkInName: contact?.name ?? '',
    walkInPhone: formatPhone(contact?.phone ?? ''),
  };
}

interface WalkInSheetProps {
  initialSlot: Slot;
  /** Prefills the name and the phone. */
  client?: Contact;
  onClose: () => void;
}

/** The form with which staff book a visit. It requires only a name and a service. */
export function WalkInSheet({
  initialSlot,
  client,
  onClose,
}: WalkInSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const shop = useSavedShop();
  const confirmOutsideHours = useConfirmOutsideHours();
  const phoneField = useRef<TextInput>(null);
  const {
    draft: form,
    change,
    dirty,
  } = useDraft({ ...getContactFields(client), note: '' });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [pickedName, setPickedName] = useState(client?.name);
  const [submitted, setSubmitted] = useState(false);
  const [blocking, setBlocking] = useState(false);

  const book = useCreate('POST /shops/:shopId/appointments', {
    onSuccess(visit) {
      toast.success(
        t('agenda.walkIn.booked', {
          name: firstName(visit.customerName),
          day: formatNearDay(visit.date, today),
          time: visit.time,
        }),
      );
      onClose();
    },
    async onError(error, { params, body }): Promise<void> {
      // Focusing scrolls the field into view.
      if (error.details.fields?.walkInPhone) phoneField.current?.focus();
      if (await confirmOutsideHours(error))
        book.mutate({ params, body: { ...body, outsideHours: true } });
    },
  });
  function clearError(): void {
    if (book.isError) book.reset();
  }
  function updateForm(changes: Partial<typeof form>): void {
    change(changes);
    clearError();
  }
  const slot = useSlotDraft(initialSlot, clearError);
  const { barberId, date, at } = slot;
  const columns = useAgenda(initialSlot.date).data?.columns ?? [];
  const barber = columns.find((column) => column.barberId === barberId);

  const availableServices = (shop.data?.services ?? []).filter(
    ({ id, archived }) => !archived && (!barber || doesAll(barber, [id])),
  );
  const selectedServices =
    availableServices.length === 1
      ? availableServices
      : selectedIds.flatMap((id) =>
          availableServices.filter((service) => service.id === id),
        );
  const serviceIds = selectedServices.map(({ id }) => id);
  const { durationMin, priceCents } = totals(selectedServices);
  const requiredMin = durationMin || limits.slotStepMin;

  function submitForm(): void {
    setSubmitted(true);
    if (!at || selectedServices.length === 0) return;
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
      <SlotError write={book} fields={['walkInName', 'walkInPhone']} />
      {at && selectedServices.length > 0 && (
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
        {!dirty && !client && (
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
          onPress={submitForm}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={t('agenda.walkIn.title')}
      subtitle={t('agenda.walkIn.slot', {
        day: capitalize(formatNearDay(date, today)),
        time: at?.time ?? '--:--',
        barber: barber?.name ?? '',
      })}
      dirty={dirty}
      tall
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t('agenda.walkIn.name')}
        value={form.walkInName}
        error={book.fieldError('walkInName')}
        maxLength={limits.nameLength}
        autoFocus={!client}
        enterKeyHint="done"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(walkInName) => updateForm({ walkInName })}
      />
      {form.walkInName !== pickedName && (
        <WalkInSuggestions
          typed={form.walkInName}
          onPick={(contact) => {
            updateForm(getContactFields(contact));
            setPickedName(contact.name);
            Keyboard.dismiss();
          }}
        />
      )}
      <Field
        label={t('agenda.walkIn.services')}
        error={
          submitted && selectedServices.length === 0
            ? t('agenda.walkIn.chooseService')
            : null
        }
      >
        <QueryView query={shop}>
          {() => (
            <ServiceChoice
              services={availableServices}
              chosenIds={serviceIds}
              onChange={setSelectedIds}
            />
          )}
        </QueryView>
      </Field>
      <WhenFields slot={slot} />
      <FreeTimeChoice slot={slot} durationMin={requiredMin} />
      {columns.length > 1 && (
        <BarberChoice
          slot={slot}
          serviceIds={serviceIds}
          durationMin={requiredMin}
        />
      )}
      <PhoneField
        ref={phoneField}
        label={t('agenda.walkIn.phone')}
        optional
        value={form.walkInPhone}
        error={book.fieldError('walkInPhone')}
        autoComplete="off"
        onChangeText={(walkInPhone) => updateForm({ walkInPhone })}
      />
      <TextField
        label={t('visit.note')}
        optional
        multiline
        value={form.note}
        maxLength={limits.noteLength}
        onChangeText={(note) => updateForm({ note })}
      />
    </Sheet>
  );
}
