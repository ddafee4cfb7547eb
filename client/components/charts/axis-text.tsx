import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { colors } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { AXIS_FONT_SIZE } from './column-layout';

export function AxisText(props: TextProps): ReactElement {
  return (
    <Text
      fontFamily={fonts.medium}
      fontSize={AXIS_FONT_SIZE}
      fill={colors.secondary}
      {...props}
    />
  );
}
