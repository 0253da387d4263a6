// Opens the operator's account and registration pages.
import { inAppBrowser } from '../services/inAppBrowser';
import { useContent, useHandover } from '../stores/appStores';
import { entryOf, FEEDS } from '../stores/contentStore';
import { showToast } from '../stores/toastStore';
import { useI18n } from './useI18n';

export function useWebsite(): (page: 'accountUrl' | 'registerUrl') => void {
  const { t } = useI18n();
  const complain = (): void => showToast({ tone: 'error', text: t('account.cannotOpen') });
  return (page) => {
    const site = entryOf(useContent.getState(), FEEDS.site).data;
    if (site)
      return void inAppBrowser.open(site[page]).then(useHandover.getState().settle, complain);
    complain();
    void useContent.getState().refresh(FEEDS.site);
  };
}
