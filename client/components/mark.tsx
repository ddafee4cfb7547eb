import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_SIDE, markShape } from './mark-shape';

interface MarkProps {
  size: number;
  color: string;
  /** The part below the cut. */
  pointColor?: string;
}

/** Aprumo's mark. It is decoration: the name beside it does the speaking. */
export function Mark({
  size,
  color,
  pointColor = color,
}: MarkProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}
      aria-hidden
    >
      <Path d={markShape.top} fill={color} />
      <Path d={markShape.point} fill={pointColor} />
    </Svg>
  );
}
