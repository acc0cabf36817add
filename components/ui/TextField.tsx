import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './SheetHost';

export interface InputProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  isPassword?: boolean;
  isInvalid?: boolean;
  /** The height of a multiline input, in lines. */
  minLines?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A text box without a visible label. Most screens use `TextField`. */
export function Input({
  label,
  icon,
  isPassword,
  isInvalid,
  minLines = 3,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const NativeInput = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  const borderColor = isInvalid ? colors.danger : isFocused ? colors.text : colors.outline;
  const minHeight = minLines * TEXT_STYLES.body.lineHeight + 2 * SPACING.md;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        icon && styles.boxWithIcon,
      ]}
    >
      {icon && <Icon name={icon} size={18} />}
      <NativeInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          props.multiline && [styles.multiline, { minHeight }],
        ]}
      />
      {isPassword && (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}

export type TextFieldProps = Omit<InputProps, 'isInvalid'> & FieldProps;

export function TextField({ hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input {...props} isInvalid={Boolean(error)} accessibilityHint={error ?? hint} />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'error' | 'ref'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to react-hook-form; a keystroke re-renders this field alone. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.input },
  boxWithIcon: { paddingLeft: SPACING.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: TEXT_STYLES.body.lineHeight, textAlignVertical: 'top' },
});
