import { t } from "@lednacek/i18n";
import type { OwnedActivity } from "@lednacek/types/user";

import type { Page } from "../../page/renderPage";

export function addressPage(email = "", error?: string): Page {
  return {
    title: t("account:deletion.title"),
    content: (
      <>
        <p>{t("account:deletion.whatGoes")}</p>
        <form method="post" class="card">
          <p>{t("account:deletionPage.how")}</p>
          <label for="email">{t("account:deletionPage.email")}</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            value={email}
            aria-invalid={error ? "true" : "false"}
            required
          />
          {error && (
            <p class="error" role="alert">
              {error}
            </p>
          )}
          <button type="submit">{t("account:deletionPage.send")}</button>
        </form>
        <p class="muted">{t("account:deletionPage.inApp")}</p>
      </>
    ),
  };
}

export function linkSentPage(email: string): Page {
  return {
    title: t("account:deletionPage.sentTitle"),
    content: (
      <>
        <p class="note">{t("account:deletionPage.sent", { email })}</p>
        <p class="muted">{t("account:deletionPage.notArrived")}</p>
        <a class="button secondary" href="/delete-account">
          {t("account:deletionPage.again")}
        </a>
      </>
    ),
  };
}

export function confirmationPage(email: string, owned: OwnedActivity[]): Page {
  return {
    title: t("account:deletion.question"),
    content: (
      <form method="post">
        <p>
          <strong>{email}</strong>
        </p>
        <p>{t("account:deletion.whatGoes")}</p>
        {owned.length > 0 && (
          <div class="card">
            <h2>{t("account:deletion.owned")}</h2>
            {owned.map(({ id, name, fate }) => (
              <p key={id}>
                <strong>{name}</strong>
                <br />
                {t(`account:deletion.fate.${fate}`)}
              </p>
            ))}
          </div>
        )}
        {owned.some(({ canHandOver }) => canHandOver) && (
          <p class="note">{t("account:deletionPage.handOver")}</p>
        )}
        <button type="submit" class="danger">
          {t("account:deletion.submit")}
        </button>
      </form>
    ),
  };
}

export function deletedPage(): Page {
  return {
    title: t("account:deletionPage.doneTitle"),
    content: <p class="note success">{t("account:deletionPage.farewell")}</p>,
  };
}

export function expiredPage(): Page {
  return {
    status: 410,
    title: t("account:deletionPage.expiredTitle"),
    content: (
      <>
        <p>{t("account:deletionPage.expired")}</p>
        <a class="button" href="/delete-account">
          {t("account:deletionPage.again")}
        </a>
      </>
    ),
  };
}
