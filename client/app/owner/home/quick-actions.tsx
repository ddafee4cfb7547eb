import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { IconCircle, type IconName } from '../../../components/icon';
import { Grid } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import type { Tone } from '../../../theme/accent';
import { nav } from '../../navigation/nav';

interface TileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function Tile({ label, icon, tone, onPress }: TileProps): ReactElement {
  return (
    <Card gap="sm" padding="md" onPress={onPress} style={styles.tile}>
      <IconCircle name={icon} tone={tone} size={44} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions({
  onInvite,
}: {
  onInvite: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('home.actions.title')}>
      <Grid>
        <Tile
          label={t('home.actions.walkIn')}
          icon="plus"
          tone="shop"
          onPress={() => nav.go('Agenda', { walkIn: true })}
        />
        <Tile
          label={t('clients.title')}
          icon="users"
          tone="customer"
          onPress={() => nav.go('Clients')}
        />
        <Tile
          label={t('home.actions.services')}
          icon="scissors"
          tone="warning"
          onPress={() => nav.go('Services')}
        />
        <Tile
          label={t('invites.new')}
          icon="user-plus"
          tone="completed"
          onPress={onInvite}
        />
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center' },
});
