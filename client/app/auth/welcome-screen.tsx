import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { Icon, type IconName } from '../../components/icon';
import { Row, Stack } from '../../components/layout';
import { Mark } from '../../components/mark';
import { frame } from '../../components/screen-styles';
import { Tap } from '../../components/tap';
import { Text } from '../../components/text';
import type { Accent } from '../../theme/accent';
import { colors, gradients, palettes, radii, space } from '../../theme/tokens';
import { nav } from '../navigation/nav';

const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface RoleCardProps {
  accent: Accent;
  icon: IconName;
  title: string;
  hint: string;
  onPress: () => void;
}

function RoleCard({
  accent,
  icon,
  title,
  hint,
  onPress,
}: RoleCardProps): ReactElement {
  return (
    <Tap onPress={onPress}>
      <LinearGradient
        colors={gradients[accent]}
        {...diagonal}
        style={styles.card}
      >
        <View style={styles.cardIcon}>
          <Icon name={icon} size={24} color="inverse" />
        </View>
        <Stack gap="xxs" grow>
          <Text variant="section" color="inverse">
            {title}
          </Text>
          <Text color="inverseSoft">{hint}</Text>
        </Stack>
        <Icon name="arrow-right" color="inverse" />
      </LinearGradient>
    </Tap>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  return (
    <LinearGradient colors={gradients.navy} {...diagonal} style={frame.fill}>
      {focused && <StatusBar style="light" />}
      <SafeAreaView style={frame.fill}>
        <ScrollView
          contentContainerStyle={[frame.content, frame.column, frame.padded]}
        >
          <Stack gap="sm" align="center" justify="center" style={styles.brand}>
            <Mark
              size={96}
              color={colors.inverse}
              pointColor={palettes.customer.border}
            />
            <Text
              variant="hero"
              role="heading"
              color="inverse"
              style={styles.wordmark}
            >
              {t('navigation.appName')}
            </Text>
            <Text variant="lead" color="inverseSoft" align="center">
              {t('navigation.welcome.tagline')}
            </Text>
          </Stack>
          <Stack>
            <RoleCard
              accent="customer"
              icon="user"
              title={t('navigation.welcome.customer')}
              hint={t('navigation.welcome.customerHint')}
              onPress={() => nav.restart('customer')}
            />
            <RoleCard
              accent="shop"
              icon="scissors"
              title={t('navigation.welcome.owner')}
              hint={t('navigation.welcome.ownerHint')}
              onPress={() => nav.go('Wizard')}
            />
            <Row wrap style={styles.others}>
              <Button
                label={t('navigation.welcome.invite')}
                variant="glass"
                style={styles.other}
                onPress={() => nav.go('Invite')}
              />
              <Button
                label={t('auth.signIn')}
                variant="glass"
                style={styles.other}
                onPress={() => nav.go('SignIn')}
              />
            </Row>
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingBottom: space.xl },
  wordmark: { fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.gutter,
    borderRadius: radii.lg,
  },
  cardIcon: {
    padding: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  others: { marginTop: space.md },
  other: { flexGrow: 1 },
});
