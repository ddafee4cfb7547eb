import { StyleSheet } from 'react-native';
import { colors, palettes, radii, sizes, space } from '../../theme/tokens';

/** Lets the end of the day scroll clear of the floating button. */
export const ROOM_BELOW = 88;

const line = { borderColor: colors.border };

export const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.surface },
  names: { ...line, flexDirection: 'row', borderBottomWidth: 1 },
  name: {
    ...line,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    borderRightWidth: 1,
  },
  nameText: { flexShrink: 1 },
  day: { flexDirection: 'row', marginBottom: ROOM_BELOW },
  pinned: {
    ...line,
    zIndex: 2,
    borderRightWidth: 1,
    backgroundColor: colors.surface,
  },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: space.xxs,
  },
  rule: {
    ...line,
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
  },
  halfHourRule: { borderColor: colors.fill },
  column: { ...line, borderRightWidth: 1 },
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onHatch: { paddingHorizontal: space.xs, backgroundColor: colors.surface },
  timeOff: {
    position: 'absolute',
    left: space.xxs,
    right: space.xxs,
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.fill,
  },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    opacity: 0.6,
    backgroundColor: palettes.danger.main,
    pointerEvents: 'none',
  },
  nowLabel: {
    position: 'absolute',
    left: 1,
    right: 0,
    marginTop: -space.sm,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palettes.danger.main,
  },
});
