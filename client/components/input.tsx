import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/accent';
import { colors, radii, sizes, space } from '../theme/tokens';
import { fonts, maxFontScales, typography } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A control at the far end. */
  right?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** False defers `autoFocus`, until the enclosing modal can open the keyboard. */
export const CanFocusContext = createContext(true);

/** The box of a field, without its label. */
export function Input({
  icon,
  prefix,
  suffix,
  right,
  invalid = false,
  style,
  autoFocus,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const shouldAutoFocus = use(CanFocusContext) && Boolean(autoFocus);
  const [focused, setFocused] = useState(false);
  const { main, border } = usePalette(invalid ? 'danger' : 'accent');
  return (
    <View
      style={[
        styles.box,
        rest.editable === false && styles.locked,
        (focused || invalid) && { borderColor: main },
        focused && { boxShadow: `0 0 0 3px ${border}` },
      ]}
    >
      {icon && <Icon name={icon} />}
      {prefix ? (
        <Text variant="lead" color="secondary" tabular>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        // `autoFocus` applies only at mount.
        key={String(shouldAutoFocus)}
        autoFocus={shouldAutoFocus}
        // Gives iOS's number pads the return key that they lack.
        inputAccessoryViewButtonLabel={t('common.done')}
        aria-invalid={invalid}
        maxFontSizeMultiplier={maxFontScales.lead}
        placeholderTextColor={colors.secondary}
        cursorColor={main}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        {...rest}
      />
      {suffix ? (
        <Text variant="lead" color="secondary" tabular>
          {suffix}
        </Text>
      ) : null}
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  locked: { backgroundColor: colors.page },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: space.xxs,
    fontFamily: fonts.regular,
    fontSize: typography.lead.fontSize,
    color: colors.heading,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  right: { marginRight: -space.sm },
});

/** For a control that looks like a field but is tapped instead of typed in. */
export const inputBox = styles.box;
