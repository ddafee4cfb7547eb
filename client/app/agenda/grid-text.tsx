import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/text';
import { TEXT_GROWTH } from './grid-scale';

/** One line, which grows no more than the grid does. */
export function GridText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={TEXT_GROWTH}
      {...props}
    />
  );
}
