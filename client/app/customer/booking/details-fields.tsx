import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/choice-rows';
import { RowGroup } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { TextField } from '../../../components/text-field';
import type { ErrorOf } from '../../../hooks/use-problems';
import type { VisitDetails } from './use-visit-details';

interface DetailsFieldsProps {
  details: VisitDetails;
  fieldError: ErrorOf;
}

export function DetailsFields({
  details,
  fieldError,
}: DetailsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { change } = details;
  return (
    <Section title={t('booking.details.title')}>
      <RowGroup>
        <SwitchRow
          title={t('booking.details.forGuest')}
          value={details.forGuest}
          onChange={(forGuest) => change({ forGuest })}
        />
      </RowGroup>
      {details.forGuest && (
        <TextField
          label={t('booking.details.guestName')}
          icon="user"
          value={details.guestName}
          onChangeText={(guestName) => change({ guestName })}
          error={
            details.nameMissing ? { code: 'required' } : fieldError('guestName')
          }
          maxLength={limits.nameLength}
          autoFocus={details.guestName === ''}
          autoCapitalize="words"
        />
      )}
      <TextField
        label={t('booking.details.note')}
        placeholder={t('booking.details.noteExample')}
        value={details.note}
        onChangeText={(note) => change({ note })}
        error={fieldError('note')}
        maxLength={limits.noteLength}
        optional
        multiline
      />
    </Section>
  );
}
