// Responsible play.
import type { ReactElement } from 'react';

import { Page } from '../../components/common/Page';
import { HelpInformation } from '../../components/help/HelpInformation';
import { useI18n } from '../../hooks/useI18n';

export function ResponsiblePlayScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Page title={t('help.title')}>
      <HelpInformation />
    </Page>
  );
}
