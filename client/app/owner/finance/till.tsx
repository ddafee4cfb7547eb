import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { AmountRow } from '../../money/amount-row';
import { nav } from '../../navigation/nav';

/** What each payment method took in and paid out, to check a till against. */
export function Till({
  finance: { from, to, byMethod },
}: {
  finance: Finance;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('finance.till.title')} hint={t('finance.till.hint')}>
      <RowGroup>
        {byMethod.map(({ method, inCents, outCents }) => {
          const idle = inCents + outCents === 0;
          if (idle && method === 'none') return null;
          return (
            <AmountRow
              key={method}
              title={t(`finance.methods.${method}`)}
              details={[
                idle && t('finance.till.none'),
                inCents > 0 &&
                  t('finance.till.in', { amount: formatMoney(inCents) }),
                outCents > 0 &&
                  t('finance.till.out', { amount: formatMoney(outCents) }),
              ]}
              cents={inCents - outCents}
              onPress={() => nav.go('Ledger', { from, to, method })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
