import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import type { ServiceTerms } from '@aprumo/domain/typed/service';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { SwitchRow } from '../../../components/choice-rows';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useDraft } from '../../../hooks/use-draft';
import { useMe } from '../../../hooks/use-me';
import { ServiceFormSheet } from '../services/service-form-sheet';
import { StepFrame } from './step-frame';

interface ServicesStepProps {
  shop: ShopProfile;
  onBack?: () => void;
}

/** The last step, which publishes the shop together with its first services. */
export function ServicesStep({
  shop,
  onBack,
}: ServicesStepProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const usual: ServiceTerms[] = [
    { name: t('wizard.usual.cut'), priceCents: 4000, durationMin: 30 },
    { name: t('wizard.usual.beard'), priceCents: 3000, durationMin: 30 },
    { name: t('wizard.usual.both'), priceCents: 6500, durationMin: 60 },
  ];
  const membership = me.data?.membership;
  const cutsElsewhere = membership?.active && membership.shop.id !== shop.id;
  const { draft, change, dirty } = useDraft({
    services: shop.services.length > 0 ? shop.services : usual,
    ownerIsBarber: !cutsElsewhere,
  });
  const { services, ownerIsBarber } = draft;
  const [editing, setEditing] = useState<{ service?: ServiceTerms } | null>(
    null,
  );
  const publish = useApiMutation('POST /shops/:shopId/publish', {
    onSuccess() {
      toast.success(t('wizard.published'));
      // The wizard ends when the account shows its shop as published.
      return me.refetch();
    },
  });

  /** With no terms, the service that is being edited is removed. */
  function replaceEdited(...terms: ServiceTerms[]): void {
    const edited = editing?.service;
    change({
      services: edited
        ? services.flatMap((service) => (service === edited ? terms : service))
        : [...services, ...terms],
    });
    setEditing(null);
  }

  const footer = (
    <>
      <WriteError write={publish} />
      <Button
        label={t('wizard.publish')}
        disabled={services.length === 0}
        busy={publish.isPending}
        onPress={() =>
          publish.mutate({ params: { shopId: shop.id }, body: draft })
        }
      />
    </>
  );
  return (
    <StepFrame part="services" dirty={dirty} onBack={onBack} footer={footer}>
      {services.length === 0 && (
        <Banner tone="warning" message={t('wizard.noService')} />
      )}
      <RowGroup>
        {services.map((service, index) => (
          <ListRow
            key={index}
            title={service.name}
            subtitle={formatDuration(service.durationMin)}
            right={
              <Text variant="card" color="money" tabular>
                {formatMoney(service.priceCents)}
              </Text>
            }
            onPress={() => setEditing({ service })}
          />
        ))}
        <Button
          label={t('wizard.addService')}
          icon="plus"
          variant="plain"
          small
          onPress={() => setEditing({})}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title={t('wizard.ownerIsBarber')}
          subtitle={t(
            ownerIsBarber
              ? 'wizard.ownerIsBarberOn'
              : 'wizard.ownerIsBarberOff',
          )}
          value={ownerIsBarber}
          onChange={(cuts) => change({ ownerIsBarber: cuts })}
        />
      </RowGroup>
      {editing && (
        <ServiceFormSheet
          service={editing.service}
          onSave={(terms) => replaceEdited(terms)}
          onClose={() => setEditing(null)}
        >
          {editing.service && (
            <Button
              label={t('wizard.removeService')}
              icon="trash-2"
              variant="plain"
              tone="danger"
              small
              onPress={() => replaceEdited()}
            />
          )}
        </ServiceFormSheet>
      )}
    </StepFrame>
  );
}
