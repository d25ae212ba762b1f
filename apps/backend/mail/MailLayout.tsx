import { lightColors as colors } from "@lednacek/brand/colors";
import { t } from "@lednacek/i18n";

export type MailContent = {
  /** Also the heading. */
  subject: string;
  paragraphs: string[];
  /** Shown large, for typing into the app. */
  code?: string;
  button?: { label: string; url: string };
  /** Small print at the end. */
  note?: string;
};

// Mail programs drop style sheets and variables, so each element carries its own colours.
const styles = {
  body: `margin:0;padding:24px 16px;background:${colors.background};color:${colors.ink};font:16px/1.5 Figtree,-apple-system,Segoe UI,Roboto,Arial,sans-serif`,
  card: `max-width:520px;margin:0 auto;background:${colors.surface};border:1px solid ${colors.line};border-radius:16px;overflow:hidden`,
  banner: `padding:16px 24px;background:${colors.deep};color:${colors.onBrand};font-size:20px;font-weight:700`,
  content: "padding:24px 24px 8px;overflow-wrap:anywhere",
  heading: "margin:0 0 16px;font-size:24px;line-height:1.25",
  paragraph: "margin:0 0 16px;white-space:pre-line",
  code: `margin:0 0 16px;padding:16px;border-radius:12px;background:${colors.brandSoft};color:${colors.deep};font-size:30px;font-weight:700;letter-spacing:3px;text-align:center`,
  button: `display:block;margin:24px 0;padding:12px 24px;border-radius:12px;background:${colors.brand};color:${colors.onBrand};font-weight:600;text-align:center;text-decoration:none`,
  note: `margin:0 0 16px;color:${colors.muted};font-size:14px`,
  tagline: `margin:16px 0 0;color:${colors.muted};font-size:14px;text-align:center;white-space:pre-line`,
};

export function MailLayout({
  subject,
  paragraphs,
  code,
  button,
  note,
}: MailContent) {
  return (
    <html lang="cs">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.card}>
          <div style={styles.banner}>{t("appName")}</div>
          <div style={styles.content}>
            <h1 style={styles.heading}>{subject}</h1>
            {paragraphs.map((paragraph) => (
              <p key={paragraph} style={styles.paragraph}>
                {paragraph}
              </p>
            ))}
            {code && <p style={styles.code}>{code}</p>}
            {button && (
              <a href={button.url} style={styles.button}>
                {button.label}
              </a>
            )}
            {note && <p style={styles.note}>{note}</p>}
          </div>
        </div>
        <p style={styles.tagline}>{t("tagline")}</p>
      </body>
    </html>
  );
}
