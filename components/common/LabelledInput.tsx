// A text field of a form, with its label above and its error beside it.
import { useImperativeHandle, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAutoFocus } from '../../hooks/useAutoFocus';
import { scaledText } from '../../theme/textSize';
import { RADIUS, SPACING, PALETTE, TOUCH_TARGET, TEXT_SIZE, TYPEFACE } from '../../theme/tokens';
import { Note } from './AppText';
import { Column } from './layout';
import { ErrorLine } from './messages';

export interface OneField {
  text: string;
}

export interface LabelledInputProps extends TextInputProps {
  control: Control<OneField>;
  label: string;
  /** Gives the error, if there is one. */
  validate: (text: string) => string | undefined;
}

export function LabelledInput({
  control,
  label,
  validate,
  autoFocus = false,
  ...props
}: LabelledInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'text', rules: { validate } });
  const input = useAutoFocus(autoFocus);
  // The form focuses a field that has an error.
  useImperativeHandle(ref, () => input.current);
  return (
    <Column gap="xs">
      <Note aria-hidden>{label}</Note>
      <TextInput
        ref={input}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        aria-label={label}
        aria-invalid={error !== undefined}
        keyboardAppearance="dark"
        selectionColor={PALETTE.link}
        style={[styles.input, error && styles.error]}
        {...props}
      />
      <ErrorLine text={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: scaledText(TEXT_SIZE.body).fontSize,
    fontFamily: TYPEFACE.regular,
    color: PALETTE.text,
    minHeight: TOUCH_TARGET.button,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: PALETTE.outline,
    backgroundColor: PALETTE.input,
  },
  error: { borderColor: PALETTE.error },
});
