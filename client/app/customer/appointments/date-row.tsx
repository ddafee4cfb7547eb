import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../../components/detail-rows';
import { Text } from '../../../components/text';

interface DateRowProps {
  zoneName?: string;
  children: string;
}

/** A card's emphasised date, with `zoneName` on a second line. */
export function DateRow({ zoneName, children }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconRow icon="calendar" iconColor="accent">
      <Text variant="label" color="heading">
        {children}
      </Text>
      {zoneName && (
        <Text color="secondary">{`\n${t('booking.zone', { name: zoneName })}`}</Text>
      )}
    </IconRow>
  );
}
