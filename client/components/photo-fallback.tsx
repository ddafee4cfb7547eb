import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../theme/tokens';
import { Icon, type IconName } from './icon';

interface PhotoFallbackProps {
  seed?: string;
  icon?: IconName;
  iconSize?: number;
}

const grounds = Object.values(gradients);
const STRIPES = ['-12%', '2%', '91%', '105%'] as const;

/** A barber pole's stripes on a gradient, for whatever has no photo. */
export function PhotoFallback({
  seed = '',
  icon = 'scissors',
  iconSize = 48,
}: PhotoFallbackProps): ReactElement {
  const sum = [...seed].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return (
    <LinearGradient
      colors={grounds[sum % grounds.length] ?? gradients.navy}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.ground}
    >
      {STRIPES.map((left) => (
        <View key={left} style={[styles.stripe, { left }]} />
      ))}
      <Icon name={icon} size={iconSize} color="inverseSoft" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stripe: {
    position: 'absolute',
    top: '-50%',
    width: '7%',
    height: '200%',
    backgroundColor: colors.glass,
    transform: [{ rotate: '30deg' }],
  },
});
