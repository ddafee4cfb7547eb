import { Button } from '@aprumo/client/components/button';
import { Stack } from '@aprumo/client/components/layout';
import { Text } from '@aprumo/client/components/text';
import { toast } from '@aprumo/client/components/toast';
import { wordError } from '@aprumo/client/locales/wording';
import { colors, radii, space } from '@aprumo/client/theme/tokens';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { signInAs, useDevList, type Login, type Message } from './dev-calls';

const SHOWN_MESSAGES = 10;

interface DevPanelProps {
  apiUrl: string;
  outbox: Message[];
  onSignedIn: () => void;
}

export function DevPanel({
  apiUrl,
  outbox,
  onSignedIn,
}: DevPanelProps): ReactElement {
  const logins = useDevList<Login>(`${apiUrl}/dev/logins`);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="label" color="inverse">
        Logins de teste
      </Text>
      {logins.map((login) => (
        <Button
          key={login.identifier}
          label={login.label}
          variant="glass"
          small
          onPress={() =>
            signInAs(apiUrl, login).then(onSignedIn, (error: unknown) =>
              toast.error(wordError(error)),
            )
          }
        />
      ))}
      <Text variant="label" color="inverse" style={styles.second}>
        E-mails e SMS enviados
      </Text>
      {outbox.length === 0 && (
        <Text color="inverseSoft">Os códigos de acesso aparecem aqui.</Text>
      )}
      {outbox.slice(0, SHOWN_MESSAGES).map(({ to, text }, index) => (
        <Stack key={index} gap="xxs" padding="md" style={styles.message}>
          <Text variant="caption" color="inverseSoft">
            {to}
          </Text>
          <Text color="inverse" selectable>
            {text}
          </Text>
        </Stack>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.heading },
  content: { gap: space.sm, padding: space.lg },
  second: { marginTop: space.lg },
  message: { borderRadius: radii.sm, backgroundColor: colors.glass },
});
