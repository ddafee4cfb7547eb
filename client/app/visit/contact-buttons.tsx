import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Row } from '../../components/layout';
import { toast } from '../../components/toast';

/** `phone` is in E.164. */
export function ContactButtons({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const open = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() => toast.error(t('common.errors.internal')));
  return (
    <Row gap="sm">
      <IconButton
        icon="phone"
        tone="accent"
        label={t('common.call')}
        onPress={() => open(`tel:${phone}`)}
      />
      <IconButton
        icon="message-circle"
        tone="accent"
        label={t('common.whatsApp')}
        onPress={() => open(`https://wa.me/${phone.slice(1)}`)}
      />
    </Row>
  );
}
