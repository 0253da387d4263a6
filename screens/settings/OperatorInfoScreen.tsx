// Who runs the lottery, and what players must be told. All of it is bundled, so it shows offline.
import type { ReactElement } from 'react';

import { AppMark } from '../../components/common/AppMark';
import { AppText, Heading, Note } from '../../components/common/AppText';
import { BelowFold } from '../../components/common/BelowFold';
import { AppCard, Column } from '../../components/common/layout';
import { Notice } from '../../components/common/messages';
import { OutsideLink } from '../../components/common/OutsideLink';
import { Page, type PageProps } from '../../components/common/Page';
import { FactRow } from '../../components/common/rows';
import { LEGAL_PAGES } from '../../domain/common/operatorProfile';
import { useI18n } from '../../hooks/useI18n';
import { OPERATOR } from '../../operator';
import { version } from '../../package.json';
import { phoneLink } from '../../services/outsideLinks';

function Topic({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column gap="xs">
      <Heading>{title}</Heading>
      <Note selectable>{text}</Note>
    </Column>
  );
}

export function OperatorInfoScreen({ onBack }: Pick<PageProps, 'onBack'>): ReactElement {
  const { t, format, language } = useI18n();
  const { sample, company, contact, register, licence, payoutRates, links } = OPERATOR;
  const texts = OPERATOR.texts[language];
  return (
    <Page title={t('about.title')} onBack={onBack}>
      <Column gap="none">
        <AppMark />
        <Note align="center" testID="app-version">
          {t('about.version', { version })}
        </Note>
      </Column>
      {sample && <Notice silent tone="quiet" text={t('about.sample')} testID="sample-operator" />}
      <AppCard gap="none" testID="operator">
        <Heading>{t('about.operator')}</Heading>
        <AppText selectable>{company}</AppText>
        <Note selectable>{contact.address}</Note>
        <Note selectable>{register}</Note>
        <OutsideLink
          kind="link"
          icon="call-outline"
          label={contact.phone}
          url={phoneLink(contact.phone)}
        />
        <OutsideLink
          kind="link"
          icon="mail-outline"
          label={contact.email}
          url={`mailto:${contact.email}`}
        />
      </AppCard>
      <AppCard gap="none">
        <Heading>{t('about.legal')}</Heading>
        {LEGAL_PAGES.map((page) => (
          <OutsideLink
            key={page}
            kind="link"
            label={t(`about.pages.${page}`)}
            url={links[page]}
            testID={`legal-${page}`}
          />
        ))}
      </AppCard>
      <BelowFold>
        <AppCard gap="m">
          <Topic
            title={t('about.licence')}
            text={t('about.licenceText', {
              date: format.longDate(licence.date),
              authority: licence.authority,
              state: texts.state,
            })}
          />
          <Topic title={t('about.complaints')} text={texts.complaints} />
        </AppCard>
        <AppCard gap="m">
          <Topic title={t('about.collectHow')} text={texts.collectHow} />
          <Topic title={t('about.collectBy')} text={texts.collectBy} />
          <Topic title={t('about.annuity')} text={texts.annuity} />
          <Topic title={t('about.rules')} text={t('about.rulesText')} />
        </AppCard>
        <AppCard testID="payout-rates">
          <Topic title={t('about.payoutRates')} text={t('about.payoutRatesText')} />
          {payoutRates.map(({ lottery, percent }) => (
            <FactRow
              key={lottery}
              label={lottery}
              value={t('about.percent', { value: format.count(percent) })}
            />
          ))}
        </AppCard>
      </BelowFold>
    </Page>
  );
}
