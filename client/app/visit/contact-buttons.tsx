import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Action } from '../../components/button';
import type { IconName } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Row } from '../../components/layout';
import { toast } from '../../components/toast';

type ContactAction = Omit<Action, 'busy'> & { icon: IconName };

/** The call and WhatsApp actions for `phone`, which is in E.164. */
export function useContactActions(phone: string): ContactAction[] {
  const { t } = useTranslation();
  const openUrl = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() => toast.error(t('common.errors.internal')));
  return [
    {
      icon: 'phone',
      label: t('common.call'),
      onPress: () => openUrl(`tel:${phone}`),
    },
    {
      icon: 'message-circle',
      label: t('common.whatsApp'),
      onPress: () => openUrl(`https://wa.me/${phone.slice(1)}`),
    },
  ];
}

export function ContactButtons({ phone }: { phone: string }): ReactElement {
  return (
    <Row gap="sm">
      {useContactActions(phone).map((action) => (
        <IconButton key={action.icon} tone="accent" {...action} />
      ))}
    </Row>
  );
}
