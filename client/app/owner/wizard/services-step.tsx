import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import type { ServiceTerms } from '@aprumo/domain/typed/service';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { SwitchRow } from '../../../components/choice-rows';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useMe } from '../../../hooks/use-me';
import { useSaveDraftServices } from '../../../hooks/use-save-draft-services';
import { ServiceFormSheet } from '../services/service-form-sheet';
import { StepFrame } from './step-frame';

interface ServicesStepProps {
  shop: ShopProfile;
  onBack?: () => void;
}

interface ServiceEdit {
  /** The list when the sheet opened, which a partially failed save does not change. */
  services: ServiceTerms[];
  /** Undefined when adding a service. */
  service?: ServiceTerms;
}

function applyEdit(edit: ServiceEdit, terms: ServiceTerms): ServiceTerms[] {
  if (!edit.service) return [...edit.services, terms];
  return edit.services.map((service) =>
    service === edit.service ? terms : service,
  );
}

/** The last step. It saves each change of a service to the draft, and publishes the shop. */
export function ServicesStep({
  shop,
  onBack,
}: ServicesStepProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const defaultServices: ServiceTerms[] = [
    { name: t('wizard.usual.cut'), priceCents: 4000, durationMin: 30 },
    { name: t('wizard.usual.beard'), priceCents: 3000, durationMin: 30 },
    { name: t('wizard.usual.both'), priceCents: 6500, durationMin: 60 },
  ];
  const membership = me.data?.membership;
  const isBarberElsewhere =
    membership?.active && membership.shop.id !== shop.id;
  const [ownerIsBarber, setOwnerIsBarber] = useState(!isBarberElsewhere);
  const [editing, setEditing] = useState<ServiceEdit | null>(null);
  const save = useSaveDraftServices(shop.id, () => setEditing(null));
  const hasSavedServices = shop.services.length > 0;
  const services: ServiceTerms[] = hasSavedServices
    ? shop.services
    : defaultServices;
  // Publishing with `services` would archive the saved ones and create duplicates.
  const unsavedServices = hasSavedServices ? undefined : defaultServices;
  const publish = useApiMutation('POST /shops/:shopId/publish', {
    onSuccess() {
      toast.success(t('wizard.published'));
      // The wizard ends when the account shows its shop as published.
      return me.refetch();
    },
  });

  function closeSheet(): void {
    setEditing(null);
    save.reset();
  }

  const footer = (
    <>
      <WriteError write={publish} />
      <Button
        label={t('wizard.publish')}
        busy={publish.isPending}
        onPress={() =>
          publish.mutate({
            params: { shopId: shop.id },
            body: { services: unsavedServices, ownerIsBarber },
          })
        }
      />
    </>
  );
  return (
    <StepFrame part="services" onBack={onBack} footer={footer}>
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
            onPress={() => setEditing({ services, service })}
          />
        ))}
        <Button
          label={t('wizard.addService')}
          icon="plus"
          variant="plain"
          small
          onPress={() => setEditing({ services })}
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
          onChange={setOwnerIsBarber}
        />
      </RowGroup>
      {editing && (
        <ServiceFormSheet
          service={editing.service}
          busy={save.isPending}
          failure={<WriteError write={save} />}
          onSave={(terms) => save.mutate(applyEdit(editing, terms))}
          onClose={closeSheet}
        >
          {editing.service && services.length > 1 && (
            <Button
              label={t('wizard.removeService')}
              icon="trash-2"
              variant="plain"
              tone="danger"
              small
              disabled={save.isPending}
              onPress={() =>
                save.mutate(
                  editing.services.filter(
                    (service) => service !== editing.service,
                  ),
                )
              }
            />
          )}
        </ServiceFormSheet>
      )}
    </StepFrame>
  );
}
