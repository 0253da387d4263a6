// The first thing anyone sees: the app's mark, the question of age, and a short way to help.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../hooks/useI18n';
import { OPERATOR } from '../../operator';
import { HELP_LINE, phoneLink } from '../../services/outsideLinks';
import { SPACING } from '../../theme/tokens';
import { AppMark } from '../common/AppMark';
import { AppText, Heading } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { LanguageChoice } from '../common/LanguageChoice';
import { AppCard, Column, Row } from '../common/layout';
import { OutsideLink } from '../common/OutsideLink';
import { PAGE_SCROLL } from '../common/Page';

export interface AgeQuestionProps {
  onYes: () => unknown;
  onNo: () => void;
  onAbout: () => void;
}

export function AgeQuestion({ onYes, onNo, onAbout }: AgeQuestionProps): ReactElement {
  const { t, language } = useI18n();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column grow gap="none" style={{ paddingBottom: bottom }}>
      <ScrollView {...PAGE_SCROLL} contentContainerStyle={styles.content}>
        <Row spread>
          <AppButton kind="link" label={t('about.link')} onPress={onAbout} testID="gate-about" />
          <LanguageChoice />
        </Row>
        <View style={styles.middle}>
          <AppMark />
          <AppText tone="quiet" align="center">
            {t('gate.text', { state: OPERATOR.texts[language].state })}
          </AppText>
        </View>
        <AppCard gap="none" style={styles.help}>
          <AppText size="note" tone="quiet">
            {t('help.warning')}
          </AppText>
          <OutsideLink
            kind="link"
            icon="call-outline"
            label={t('gate.helpLine', { number: HELP_LINE.number })}
            url={phoneLink(HELP_LINE.number)}
            testID="call-help"
          />
        </AppCard>
      </ScrollView>
      {/* Pinned with its answers, so that large text cannot scroll the question away from them. */}
      <Column gap="m" style={styles.question}>
        <Heading aria-level={1} size="title" weight="bold" align="center" maxFontScale={1.1}>
          {t('gate.title')}
        </Heading>
        <Row>
          <AppButton label={t('gate.no')} onPress={onNo} style={styles.answer} testID="age-no" />
          <AppButton
            kind="main"
            label={t('gate.yes')}
            onPress={onYes}
            style={styles.answer}
            testID="age-yes"
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.m, paddingTop: SPACING.sm },
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACING.m, paddingVertical: SPACING.m },
  help: { paddingTop: SPACING.sm, paddingBottom: 0 },
  question: { padding: SPACING.m, paddingTop: SPACING.l },
  answer: { flex: 1 },
});
