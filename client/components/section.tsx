import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Button, type Action } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: Action;
  /** Left out when a virtualised list follows. */
  children?: ReactNode;
}

export function Section({
  title,
  hint,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Stack>
      <Stack gap="xxs">
        <Row>
          <Text variant="section" role="heading" aria-level={2} grow>
            {title}
          </Text>
          {action && (
            <Button variant="plain" small style={styles.action} {...action} />
          )}
        </Row>
        {hint ? <Text color="secondary">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps its whole touch area without making the title's line taller.
  action: { marginVertical: -space.md, marginRight: -space.md },
});
