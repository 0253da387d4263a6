// The seven-digit number: typed, pasted, changed digit by digit, or drawn anew.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { range } from '../../domain/common/counting';
import { hasSuperNumber } from '../../domain/games/lotteries';
import { randomSlipNumber } from '../../domain/slips/quickTip';
import { SLIP_NUMBER_LENGTH } from '../../domain/slips/slip';
import { NO_DIGIT, withDigitsTyped, withoutDigit } from '../../domain/slips/slipNumberEntry';
import { useEditor, useEditorActions, useShownProblem } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { secureBytes } from '../../services/randomness';
import { RADIUS, GAME_LOOK, PALETTE } from '../../theme/tokens';
import { Heading, Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row } from '../common/layout';
import { ErrorLine } from '../common/messages';

const LAST = SLIP_NUMBER_LENGTH - 1;

export function SlipNumberSection(): ReactElement {
  const { t } = useI18n();
  const { edit, reveal } = useEditorActions();
  const kind = useEditor(({ game }) => game.kind);
  const slipNumber = useEditor(({ draft }) => draft.slipNumber);
  const isIncomplete = useShownProblem(['slipNumber']) !== undefined;
  const inputs = useRef<(TextInput | null)[]>([]);
  const [focused, setFocused] = useState<number>();
  const [refused, setRefused] = useState(false);
  const { color } = GAME_LOOK[kind];

  useEffect(() => {
    if (focused === undefined) return undefined;
    // The keyboard may have taken the section out of view.
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal('number'));
    return () => subscription.remove();
  }, [focused, reveal]);

  function show(next: string): void {
    setRefused(false);
    edit((draft) => ({ ...draft, slipNumber: next }));
  }

  function type(position: number, text: string): void {
    const typed = withDigitsTyped(slipNumber, position, text);
    if (!typed) return setRefused(true);
    show(typed.slipNumber);
    if (typed.next > LAST) inputs.current[position]?.blur();
    else inputs.current[typed.next]?.focus();
  }

  function erase(position: number): void {
    const target = slipNumber[position] === NO_DIGIT ? Math.max(0, position - 1) : position;
    show(withoutDigit(slipNumber, target));
    inputs.current[target]?.focus();
  }

  return (
    <Column gap="xs">
      <Row spread>
        <Heading>{t('slip.number')}</Heading>
        <AppButton
          kind="link"
          icon="shuffle"
          label={t('editor.newNumber')}
          onPress={() => show(randomSlipNumber(secureBytes))}
          testID="new-number"
        />
      </Row>
      <Row
        gap="none"
        role="group"
        aria-label={t('slip.number')}
        style={styles.digits}
        testID="slip-number"
      >
        {range(0, LAST).map((position) => {
          const isSuper = hasSuperNumber(kind) && position === LAST;
          const digit = slipNumber[position]?.trim();
          return (
            <View key={position} style={styles.cell}>
              <View
                style={[
                  styles.face,
                  isSuper && [styles.super, { backgroundColor: color }],
                  focused === position && styles.focused,
                ]}
              >
                <AppText
                  aria-hidden
                  size="title"
                  weight="bold"
                  style={{ color: isSuper ? PALETTE.page : color }}
                >
                  {digit}
                </AppText>
              </View>
              {/* It stays empty, so that its text is exactly what was just typed or pasted. */}
              <TextInput
                ref={(input) => void (inputs.current[position] = input)}
                value=""
                // Not `caretHidden`, which also hides Android's paste menu.
                cursorColor="transparent"
                selectionColor="transparent"
                inputMode="numeric"
                autoComplete="off"
                keyboardAppearance="dark"
                aria-label={t('editor.digit', {
                  position: position + 1,
                  digit: digit || t('editor.noDigit'),
                })}
                onChangeText={(text) => type(position, text)}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && erase(position)}
                onFocus={() => setFocused(position)}
                onBlur={() => setFocused((before) => (before === position ? undefined : before))}
                style={styles.input}
                testID={`digit-${position + 1}`}
              />
            </View>
          );
        })}
      </Row>
      {hasSuperNumber(kind) && <Note>{t('editor.superNumberIs')}</Note>}
      <ErrorLine text={refused || isIncomplete ? t('problem.slipNumber') : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  digits: { marginHorizontal: -2 },
  cell: { flex: 1, padding: 2 },
  face: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: PALETTE.input,
    backgroundColor: PALETTE.input,
  },
  super: { borderRadius: RADIUS.round },
  focused: { borderColor: PALETTE.link },
  input: { position: 'absolute', inset: 0, width: '100%', color: 'transparent', fontSize: 16 },
});
