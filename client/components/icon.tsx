import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInk, usePalette, type Ink, type Tone } from '../theme/accent';
import { radii } from '../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Decoration: the text or the control around it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useInk(color)} />;
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  name,
  size = 40,
  tone = 'accent',
}: IconCircleProps): ReactElement {
  const { tint } = usePalette(tone);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={name} size={Math.min(size / 2, 32)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
