import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { Row, Stack } from '../../../components/layout';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PremiumHero } from '../../../components/premium-lock';
import { Locked, QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useService } from '../../../services/services';

const TIPS = [
  ['whatsApp', 'message-circle'],
  ['instagram', 'instagram'],
  ['google', 'map-pin'],
] as const;

function LinkToShare({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { shop } = useWorkplace();
  const sharing = useService('sharing');

  return (
    <>
      <Stack>
        <PremiumHero
          icon="link"
          title={t('link.heading')}
          message={t('link.hint')}
        />
        <Card>
          <Stack gap="xxs">
            <Text variant="caption">{t('link.yours')}</Text>
            <Text variant="card" color="accent" selectable>
              {url}
            </Text>
          </Stack>
          <Row gap="sm" wrap>
            <CopyButton
              label={t('common.copy')}
              text={url}
              copied={t('link.copied')}
            />
            <Button
              label={t('common.share')}
              icon="share-2"
              small
              grow
              onPress={() =>
                sharing.shareText(t('link.message', { shop: shop.name, url }))
              }
            />
          </Row>
        </Card>
      </Stack>
      <Section title={t('link.where')}>
        <RowGroup>
          {TIPS.map(([tip, icon]) => (
            <ListRow
              key={tip}
              icon={icon}
              title={t(`link.tips.${tip}.title`)}
              subtitle={t(`link.tips.${tip}.subtitle`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function ShareLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId, premium } = useWorkplace();
  const link = useApiQuery(
    'GET /shops/:shopId/link',
    { params: { shopId } },
    { enabled: premium, saved: true },
  );
  return (
    <Screen title={t('link.title')}>
      {premium ? (
        <QueryView query={link}>
          {({ url }) => <LinkToShare url={url} />}
        </QueryView>
      ) : (
        <Locked />
      )}
    </Screen>
  );
}
