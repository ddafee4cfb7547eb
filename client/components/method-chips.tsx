import { paymentMethods, type PaymentMethod } from '@aprumo/domain/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Chip } from './chip';
import { Field } from './field';
import { Row } from './layout';

export interface MethodChipsProps {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod | null) => void;
}

/** How something was paid. A second tap clears the choice. */
export function MethodChips({
  value,
  onChange,
}: MethodChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap role="radiogroup" aria-label={t('visit.bill.method')}>
      {paymentMethods.map((method) => (
        <Chip
          key={method}
          label={t(`visit.payment.${method}`)}
          selected={method === value}
          onPress={() => onChange(method === value ? null : method)}
          style={styles.method}
        />
      ))}
    </Row>
  );
}

export function MethodField(props: MethodChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('visit.bill.method')} optional>
      <MethodChips {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1, minWidth: 56, paddingHorizontal: space.sm },
});
