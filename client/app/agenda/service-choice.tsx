import type { Service } from '@aprumo/domain/api/services';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';

interface ServiceChoiceProps {
  services: Service[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

export function ServiceChoice({
  services,
  chosenIds,
  onChange,
}: ServiceChoiceProps): ReactElement {
  const { t } = useTranslation();
  if (services.length === 0)
    return <Text color="secondary">{t('agenda.walkIn.noServices')}</Text>;
  return (
    <Row gap="sm" wrap>
      {services.map(({ id, name }) => {
        const chosen = chosenIds.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            multiple
            selected={chosen}
            disabled={!chosen && chosenIds.length >= limits.servicesPerVisit}
            onPress={() =>
              onChange(
                chosen
                  ? chosenIds.filter((other) => other !== id)
                  : [...chosenIds, id],
              )
            }
          />
        );
      })}
    </Row>
  );
}
