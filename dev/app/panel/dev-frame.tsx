import type { FrameProps } from '@aprumo/client/app/start-app';
import { Icon } from '@aprumo/client/components/icon';
import { Tap } from '@aprumo/client/components/tap';
import { Text } from '@aprumo/client/components/text';
import { colors, space } from '@aprumo/client/theme/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { codeIn, useDevList, type Message } from './dev-calls';
import { DevPanel } from './dev-panel';

const WIDE_FROM = 900;

/** The panel lies beside the app, or folds into a strip above it: never over it. */
export function DevFrame({ apiUrl, children }: FrameProps): ReactElement {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const [open, setOpen] = useState(false);
  const outbox = useDevList<Message>(`${apiUrl}/dev/outbox`);
  // On the strip, it can be read while the sign-in sheet is open.
  const code = codeIn(outbox[0]);
  return (
    <SafeAreaProvider style={wide ? styles.sideBySide : styles.panelOnTop}>
      <View style={styles.app}>{children}</View>
      <SafeAreaView
        edges={['top']}
        style={wide ? styles.beside : open && styles.unfolded}
      >
        {!wide && (
          <Tap
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.strip}
          >
            <Text variant="caption" color="inverse" allowFontScaling={false}>
              Logins de teste{code ? ` · último código: ${code}` : ''}
            </Text>
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="inverse"
            />
          </Tap>
        )}
        {(wide || open) && (
          <DevPanel
            apiUrl={apiUrl}
            outbox={outbox}
            onSignedIn={() => setOpen(false)}
          />
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  panelOnTop: { flexDirection: 'column-reverse' },
  app: { flex: 1, overflow: 'hidden' },
  beside: { width: 320 },
  unfolded: { height: '55%' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 28,
    backgroundColor: colors.heading,
  },
});
