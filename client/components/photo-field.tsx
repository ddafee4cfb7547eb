import type { Photo as PhotoUrls } from '@aprumo/domain/api/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickPhotos } from '../hooks/use-pick-photos';
import type { PickedPhoto } from '../services/photos';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { Photo } from './photo';
import { ProgressBar } from './progress-bar';

/** A new photo, null to remove the saved one, or undefined to keep it. */
export type PhotoChange = PickedPhoto | null | undefined;

interface PhotoFieldProps {
  saved: PhotoUrls | null;
  change: PhotoChange;
  onChange: (change: PickedPhoto | null) => unknown;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  portrait?: boolean;
}

export function PhotoField({
  saved,
  change,
  onChange,
  progress,
  portrait,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { pick, picking } = usePickPhotos();
  const shown = change === undefined ? saved : change;
  const sending = progress !== undefined;

  async function choose(): Promise<void> {
    const [picked] = await pick(1);
    if (picked) onChange(picked);
  }

  return (
    <Row>
      <Photo
        photo={shown && saved}
        localUri={change?.uri}
        size={72}
        radius={portrait ? 'pill' : 'md'}
        icon={portrait ? 'user' : 'scissors'}
      />
      <Stack gap="sm" grow>
        <Button
          label={t(shown ? 'photos.change' : 'photos.choose')}
          icon="camera"
          variant="outline"
          small
          busy={picking || sending}
          onPress={choose}
        />
        {sending && (
          <ProgressBar label={t('photos.sending')} value={progress} />
        )}
      </Stack>
      {shown && (
        <IconButton
          icon="trash-2"
          tone="danger"
          label={t('photos.remove')}
          disabled={sending}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
}
