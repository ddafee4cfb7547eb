import type { MapViewProps } from '@aprumo/client/services/map';
import { movedBy, offsetBetween, type Point } from '@aprumo/domain/geo';
import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { DrawnStreets } from './drawn-streets';

const PIN = 44;
const DOT = 18;
const TAP_SLOP = 6;

/** A map with made-up streets, on which pins and taps are true to scale. */
export function DrawnMap(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const { label, center, radiusKm, still } = props;
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, still && styles.untouchable]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && size.width > 0 && (
        // A new centre forgets the dragging.
        <Viewport
          key={`${center.lat} ${center.lng} ${radiusKm}`}
          size={size}
          {...props}
        />
      )}
    </View>
  );
}

interface Size {
  width: number;
  height: number;
}

function Viewport({
  size,
  center,
  radiusKm,
  pins,
  selectedId,
  here,
  onPinPress,
  onPick,
}: MapViewProps & { size: Size }): ReactElement {
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const grip = useRef({ pageX: 0, pageY: 0, drag });
  const pixelsPerKm = Math.min(size.width, size.height) / 2 / radiusKm;
  const origin = { x: size.width / 2 + drag.x, y: size.height / 2 + drag.y };

  function placeOf(point: Point): { left: number; top: number } {
    const { eastKm, northKm } = offsetBetween(center, point);
    return {
      left: origin.x + eastKm * pixelsPerKm,
      top: origin.y - northKm * pixelsPerKm,
    };
  }

  function move({ nativeEvent: touch }: GestureResponderEvent): void {
    const from = grip.current;
    setDrag({
      x: from.drag.x + touch.pageX - from.pageX,
      y: from.drag.y + touch.pageY - from.pageY,
    });
  }

  function release({ nativeEvent: touch }: GestureResponderEvent): void {
    const from = grip.current;
    if (
      Math.hypot(touch.pageX - from.pageX, touch.pageY - from.pageY) > TAP_SLOP
    )
      return;
    onPick?.(
      movedBy(center, {
        eastKm: (touch.locationX - origin.x) / pixelsPerKm,
        northKm: (origin.y - touch.locationY) / pixelsPerKm,
      }),
    );
  }

  return (
    <>
      <DrawnStreets {...drag} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
          grip.current = { pageX, pageY, drag };
        }}
        onResponderMove={move}
        onResponderRelease={release}
      />
      {here && (
        <View style={[styles.here, styles.untouchable, placeOf(here)]} />
      )}
      {pins.map(({ id, title, point }) => {
        const selected = id === selectedId;
        const place = placeOf(point);
        const style = [styles.pin, place, selected && styles.raised];
        return onPinPress ? (
          <Pressable
            key={id}
            role="button"
            aria-label={title}
            style={style}
            onPress={() => {
              setDrag({ x: origin.x - place.left, y: origin.y - place.top });
              onPinPress(id);
            }}
          >
            <Pin selected={selected} />
          </Pressable>
        ) : (
          <View
            key={id}
            role="img"
            aria-label={title}
            style={[style, styles.untouchable]}
          >
            <Pin selected={selected} />
          </View>
        );
      })}
    </>
  );
}

function Pin({ selected }: { selected: boolean }): ReactElement {
  const side = selected ? PIN : PIN - 8;
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24">
      <Path
        d="M12 23.5C9 18 4 14.5 4 9a8 8 0 0 1 16 0c0 5.5-5 9-8 14.5z"
        fill={selected ? '#111827' : '#2563EB'}
        stroke="#FFFFFF"
      />
      <Circle cx={12} cy={9} r={3} fill="#FFFFFF" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    marginLeft: -PIN / 2,
    marginTop: -PIN,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  raised: { zIndex: 1 },
  here: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#4285F4',
    boxShadow: '0 0 0 8px rgba(66, 133, 244, 0.2)',
  },
});
