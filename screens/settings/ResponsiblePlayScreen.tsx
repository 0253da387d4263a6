// Responsible play.
import type { ReactElement } from 'react';

import { Page } from '../../components/common/Page';
import { HelpInformation } from '../../components/help/HelpInformation';
import { useWording } from '../../hooks/useWording';

export function ResponsiblePlayScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Page title={t('help.title')}>
      <HelpInformation />
    </Page>
  );
}
