import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatAmount, formatMoney } from '@aprumo/domain/format/numbers';
import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Chip } from '../../components/chip';
import { ValueRow } from '../../components/detail-rows';
import { IconButton } from '../../components/icon-button';
import { Divider, Row, Stack } from '../../components/layout';
import { MoneyField } from '../../components/typed-fields';
import { useSavedShop } from '../../hooks/use-agenda';
import { sizes, space } from '../../theme/tokens';
import type { Bill } from './use-bill';

/** A visit's services and what was, or will be, paid for them. */
export function BillCard({ visit }: { visit: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { services, priceCents, bookedPriceCents, paymentMethod } = visit;
  return (
    <Card gap="sm">
      {services.map((service) => (
        <ValueRow
          key={service.serviceId}
          label={service.name}
          value={formatMoney(service.priceCents)}
        />
      ))}
      <Divider />
      <ValueRow
        label={t('visit.bill.total')}
        value={formatMoney(priceCents)}
        color="money"
        strong
      />
      {bookedPriceCents !== priceCents && (
        <ValueRow
          label={t('visit.bill.booked')}
          value={formatMoney(bookedPriceCents)}
          color="secondary"
        />
      )}
      {paymentMethod && (
        <ValueRow
          label={t('visit.bill.method')}
          value={t(`visit.payment.${paymentMethod}`)}
        />
      )}
    </Card>
  );
}

interface BillEditorProps {
  bill: Bill;
  canChangePrice: boolean;
}

function Line({
  line,
  bill,
  canChangePrice,
}: BillEditorProps & { line: Bill['lines'][number] }): ReactElement {
  const { t } = useTranslation();
  const { serviceId, name, priceCents, typedPrice } = line;
  return (
    <Row
      gap="none"
      style={[styles.line, typedPrice !== undefined && styles.spaced]}
    >
      <Stack grow style={styles.inset}>
        {typedPrice === undefined ? (
          <ValueRow label={name} value={formatMoney(priceCents)} />
        ) : (
          <MoneyField
            label={t('visit.bill.price', { name })}
            value={typedPrice}
            error={line.problem}
            autoFocus
            onChangeText={(text) => bill.typePrice(serviceId, text)}
          />
        )}
      </Stack>
      {canChangePrice && typedPrice === undefined && (
        <IconButton
          icon="edit-2"
          variant="plain"
          tone="accent"
          label={t('visit.bill.changePrice', { name })}
          onPress={() => bill.typePrice(serviceId, formatAmount(priceCents))}
        />
      )}
      {line.added && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('visit.bill.removeService', { name })}
          onPress={() => bill.remove(serviceId)}
        />
      )}
    </Row>
  );
}

function AddService({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const others = useSavedShop().data?.services.filter(
    ({ id, archived }) =>
      !archived && !bill.lines.some(({ serviceId }) => serviceId === id),
  );
  if (!others?.length || bill.lines.length >= limits.servicesPerVisit)
    return null;
  if (!choosing) {
    return (
      <Button
        label={t('visit.bill.addService')}
        icon="plus"
        variant="plain"
        small
        style={styles.add}
        onPress={() => setChoosing(true)}
      />
    );
  }
  return (
    <Row gap="sm" wrap style={[styles.spaced, styles.inset]}>
      {others.map((service) => (
        <Chip
          key={service.id}
          icon="plus"
          label={service.name}
          onPress={() => {
            bill.add(service);
            setChoosing(false);
          }}
        />
      ))}
    </Row>
  );
}

/** The services of a visit that can be completed now, to add to or reprice. */
export function BillEditor(props: BillEditorProps): ReactElement {
  return (
    <Card padding="xs">
      <Stack gap="none" style={styles.editor}>
        {props.bill.lines.map((line) => (
          <Line key={line.serviceId} line={line} {...props} />
        ))}
        <AddService bill={props.bill} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  editor: { paddingLeft: space.md },
  line: { minHeight: sizes.touch },
  inset: { paddingRight: space.md },
  spaced: { paddingVertical: space.sm },
  add: { alignSelf: 'flex-start', marginLeft: -space.md },
});
