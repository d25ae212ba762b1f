import { t } from "@lednacek/i18n";

export function PageFooter() {
  return (
    <footer>
      <a href="/privacy">{t("legal:privacy.title")}</a>
      <a href="/terms">{t("legal:terms.title")}</a>
      <a href="/delete-account">{t("account:deletion.title")}</a>
      <a href="/contact">{t("legal:contact.title")}</a>
    </footer>
  );
}
