import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../theme/tokens';

/** Stripes that fill their parent, for time in which nobody works. */
export function Hatch(): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.hatch}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
            <Path
              d="M-2 2 2-2M0 8 8 0M6 10 10 6"
              stroke={colors.border}
              strokeWidth={1.5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hatch: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
