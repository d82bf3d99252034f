import { countCharacters } from '@pov/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { ErrorText } from './ErrorText';
import { Column, Row } from './layout';
import { maxTextScale, Text } from './Text';
import { createStyles, radii, useColors } from './theme';
import { useHasLargeText } from './useHasLargeText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'numberOfLines' | 'rows'> {
  label: string;
  value: string;
  /** Leaves the label to screen readers, where the placeholder says the same. */
  hidesLabel?: boolean;
  /** Wraps the text and shows a counter. Typing past it is allowed, so that no paste is cut off. */
  characterLimit?: number;
  /** Opens a `multiline` field several lines tall. `numberOfLines` is only a maximum on a phone. */
  isTall?: boolean;
  error?: string | null;
  /** A button inside the field's right edge. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

/** One paragraph that grows with its text. The return key submits it and adds no line. */
const wrappingProps = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
} as const;

export function TextField({
  label,
  hidesLabel,
  characterLimit,
  isTall,
  error,
  action,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isCounterBelow = useHasLargeText() || isTall;
  const characterCount = countCharacters(props.value);
  const hasLimit = characterLimit !== undefined;
  const counter = hasLimit && (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.3}
      color={characterCount > characterLimit ? 'danger' : 'muted'}
      style={[styles.counter, !action && styles.counterAtEdge]}
    >
      {characterCount}/{characterLimit}
    </Text>
  );

  return (
    <Column gap="xs">
      {!hidesLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          // Android draws the selection opaque, and colours the cursor and handles separately.
          selectionColor={Platform.OS === 'android' ? colors.softAccent : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={maxTextScale}
          style={[styles.input, isTall && styles.tallInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(hasLimit && !props.multiline && wrappingProps)}
          {...props}
        />
        {!isCounterBelow && counter}
        {action}
      </Row>
      <ErrorText message={error} />
      {isCounterBelow && counter}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 160,
    paddingHorizontal: 14,
    paddingVertical: 14,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tallInput: { minHeight: 128, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
  counterAtEdge: { paddingRight: 14 },
}));
