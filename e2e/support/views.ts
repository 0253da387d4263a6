// The languages, widths and text sizes at which every screen is looked at.
export const VIEWS = {
  en: { locale: 'en-GB', width: 360, textPercent: 100 },
  de: { locale: 'de-DE', width: 360, textPercent: 100 },
  'de-320': { locale: 'de-DE', width: 320, textPercent: 100 },
  'de-320-large': { locale: 'de-DE', width: 320, textPercent: 200 },
};

export function useView(test, { locale, width, textPercent }) {
  test.use({ locale, viewport: { width, height: width === 320 ? 640 : 740 } });
  test.beforeEach(({ context }) =>
    context.addInitScript((percent) => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = `${percent}%`)
      );
    }, textPercent)
  );
}
