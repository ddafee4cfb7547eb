import type { ReactElement } from 'react';
import { IconRow } from '../../../components/detail-rows';
import { Text } from '../../../components/text';

/** The line of a card that the eye looks for. */
export function WhenRow({ children }: { children: string }): ReactElement {
  return (
    <IconRow icon="calendar" iconColor="accent">
      <Text variant="label" color="heading">
        {children}
      </Text>
    </IconRow>
  );
}
