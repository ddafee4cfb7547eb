import { useId, type ReactElement } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE = 480;
const STREETS = [24, 62, 108, 150, 204, 246, 290, 338, 392, 440]
  .map((at) => `M${at} 0V${TILE}M0 ${at}H${TILE}`)
  .join('');
const AVENUES = `M150 0V${TILE}M0 290H${TILE}M0 62C160 62 300 170 ${TILE} 62`;
const RIVER = `M400 0C400 120 300 170 330 270S400 400 400 ${TILE}`;
const PARKS =
  'M24 150h84v96H24zM204 338h86v54h-86zM440 204h40v42h-40zM204 24h42v38h-42z';

/** An endless made-up town, shifted by `x` and `y` pixels. */
export function DrawnStreets({ x, y }: { x: number; y: number }): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern
          id={id}
          width={TILE}
          height={TILE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${x} ${y}) rotate(-16)`}
        >
          <Rect width={TILE} height={TILE} fill="#ECEEF0" />
          <Path d={PARKS} fill="#CDEBD3" />
          <Path d={STREETS} stroke="#FFFFFF" strokeWidth={4} />
          <Path d={RIVER} stroke="#B3DAF2" strokeWidth={20} fill="none" />
          <Path d={AVENUES} stroke="#EBD18E" strokeWidth={9} fill="none" />
          <Path d={AVENUES} stroke="#FDF0C4" strokeWidth={7} fill="none" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
