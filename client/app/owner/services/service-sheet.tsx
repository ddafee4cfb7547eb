import type { Service } from '@aprumo/domain/api/services';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Field } from '../../../components/field';
import { PhotoField, type PhotoChange } from '../../../components/photo-field';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useSaveService } from '../../../hooks/use-save-service';
import { useWorkplace } from '../../../hooks/use-workplace';
import { ServiceFormSheet } from './service-form-sheet';

interface ServiceSheetProps {
  service?: Service;
  onClose: () => void;
}

/** Adds or changes a service of a published shop, with its photo. */
export function ServiceSheet({
  service,
  onClose,
}: ServiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const confirm = useConfirm();
  const [photo, setPhoto] = useState<PhotoChange>();
  const finishWith = (message: string) => (): void => {
    toast.success(message);
    onClose();
  };
  const save = useSaveService(service?.id, finishWith(t('services.saved')));
  const archive = useApiMutation('PATCH /shops/:shopId/services/:serviceId', {
    onSuccess: finishWith(t('services.wasArchived')),
  });

  async function askToArchive(serviceId: string): Promise<void> {
    const sure = await confirm({
      title: t('services.archiveQuestion'),
      message: t('services.archiveEffect'),
      confirmLabel: t('services.archiveConfirm'),
    });
    if (sure)
      archive.mutate({
        params: { shopId, serviceId },
        body: { archived: true },
      });
  }

  return (
    <ServiceFormSheet
      service={service}
      onSave={(body) => save.mutate({ body, photo })}
      onClose={onClose}
      busy={save.isPending}
      dirty={photo !== undefined}
      failure={
        save.isError ? (
          <WriteError write={save} />
        ) : (
          <WriteError write={archive} />
        )
      }
    >
      {service && (
        <Text variant="caption" weight="regular">
          {t('services.bookedStay')}
        </Text>
      )}
      <Field label={t('photos.label')} optional>
        <PhotoField
          saved={service?.photo ?? null}
          change={photo}
          onChange={setPhoto}
          progress={photo && save.isPending ? save.progress : undefined}
        />
      </Field>
      {service && (
        <Button
          label={t('services.archive')}
          icon="archive"
          variant="plain"
          tone="danger"
          small
          busy={archive.isPending}
          onPress={() => askToArchive(service.id)}
        />
      )}
    </ServiceFormSheet>
  );
}
