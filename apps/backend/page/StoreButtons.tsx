import { t } from "@lednacek/i18n";

import type { Settings } from "../dependencies";

export function StoreButtons({ settings }: { settings: Settings }) {
  const { appStoreUrl, googlePlayUrl } = settings;
  return (
    <>
      {appStoreUrl && (
        <a class="button secondary" href={appStoreUrl}>
          {t("invitation:page.appStore")}
        </a>
      )}
      {googlePlayUrl && (
        <a class="button secondary" href={googlePlayUrl}>
          {t("invitation:page.googlePlay")}
        </a>
      )}
    </>
  );
}
