import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApi } from '../hooks/use-api';
import { Button } from './button';
import { Row } from './layout';

const PAGES = [
  ['terms', '/termos'],
  ['privacy', '/privacidade'],
] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { origin } = useApi();
  return (
    <Row gap="none" justify="center" wrap>
      {PAGES.map(([page, path]) => (
        <Button
          key={page}
          role="link"
          label={t(`common.legal.${page}`)}
          variant="plain"
          small
          onPress={() => Linking.openURL(origin + path)}
        />
      ))}
    </Row>
  );
}
