// A button that leaves the app. Where the device cannot open it, it shows the address to type.
import { useState, type ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { openLink } from '../../services/outsideLinks';
import { AppButton, type AppButtonProps } from './buttons';
import { ErrorLine } from './messages';

export interface OutsideLinkProps extends Omit<AppButtonProps, 'onPress'> {
  url: string;
}

export function OutsideLink({ url, ...props }: OutsideLinkProps): ReactElement {
  const { t } = useI18n();
  const [failed, setFailed] = useState(false);
  const address = url.replace(/^(tel|mailto):/, '');
  function open(): Promise<void> {
    setFailed(false);
    return openLink(url).catch(() => setFailed(true));
  }
  return (
    <>
      <AppButton icon="open-outline" onPress={open} {...props} />
      <ErrorLine text={failed ? t('help.cannotOpen', { address }) : undefined} />
    </>
  );
}
