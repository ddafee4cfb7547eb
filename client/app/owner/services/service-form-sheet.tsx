import { formatAmount } from '@aprumo/domain/format/numbers';
import { limits } from '@aprumo/domain/limits';
import { parseService, type ServiceTerms } from '@aprumo/domain/typed/service';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { TextField } from '../../../components/text-field';
import { DurationField, MoneyField } from '../../../components/typed-fields';
import { useDraft } from '../../../hooks/use-draft';
import { useProblems } from '../../../hooks/use-problems';

interface ServiceFormSheetProps {
  /** Left out for a new one. */
  service?: ServiceTerms;
  onSave: (terms: ServiceTerms) => void;
  onClose: () => void;
  busy?: boolean;
  /** Something among the children is unsaved. */
  dirty?: boolean;
  /** Shown above the save button. */
  failure?: ReactNode;
  children?: ReactNode;
}

const USUAL_DURATION_MIN = 30;

export function ServiceFormSheet({
  service,
  onSave,
  onClose,
  busy,
  dirty,
  failure,
  children,
}: ServiceFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { errorOf, submit } = useProblems();
  const form = useDraft({
    name: service?.name ?? '',
    priceCents: service ? formatAmount(service.priceCents) : '',
    durationMin: String(service?.durationMin ?? USUAL_DURATION_MIN),
  });
  const { draft, change } = form;

  const footer = (
    <>
      {failure}
      <Button
        label={t('common.save')}
        busy={busy}
        onPress={() => submit(parseService(draft), onSave)}
      />
    </>
  );
  return (
    <Sheet
      title={t(service ? 'services.edit' : 'services.add')}
      dirty={form.dirty || dirty}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t('services.name')}
        placeholder={t('services.nameExample')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={errorOf('name')}
        maxLength={limits.nameLength}
      />
      <Row align="flex-start">
        <MoneyField
          label={t('services.price')}
          value={draft.priceCents}
          onChangeText={(priceCents) => change({ priceCents })}
          error={errorOf('priceCents')}
          grow
        />
        <DurationField
          label={t('services.duration')}
          value={draft.durationMin}
          onChangeText={(durationMin) => change({ durationMin })}
          error={errorOf('durationMin')}
          grow
        />
      </Row>
      {children}
    </Sheet>
  );
}
