import { expect, it } from "vitest";

import { renderMail } from "../renderMail";

it("keeps a user's text from becoming HTML", () => {
  const mail = renderMail("jana@example.com", {
    subject: "Žádost",
    paragraphs: ["<b>Anna</b>"],
  });

  expect(mail.html).toContain("&lt;b&gt;Anna&lt;/b&gt;");
});

it("writes a button's address out in the plain text", () => {
  const mail = renderMail("jana@example.com", {
    subject: "Žádost",
    paragraphs: ["Dobrý den."],
    button: { label: "Otevřít", url: "https://lednacek.example/a" },
  });

  expect(mail.text).toContain(
    "Dobrý den.\n\nOtevřít:\nhttps://lednacek.example/a\n",
  );
});
