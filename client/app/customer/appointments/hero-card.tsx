import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gradients, radii, space } from '../../../theme/tokens';

/** The customer's blue gradient, for the one visit that matters on a screen. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={gradients.customer}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radii.md },
});
