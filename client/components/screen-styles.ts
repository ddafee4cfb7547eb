import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../theme/tokens';

export const frame = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { flexGrow: 1 },
  padded: { padding: space.gutter },
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabBar: {
    minHeight: 68,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  innerBar: {
    minHeight: 56,
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  toolbar: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
  back: { marginLeft: -space.md },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
