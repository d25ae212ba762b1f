import { t } from "@lednacek/i18n";
import type { Device } from "@lednacek/mobile/src/device/Device";
import { useSyncExternalStore } from "react";

import { makeStore } from "../channel";
import {
  BrowserDialog,
  type BrowserDialogProps,
  type Question,
} from "./BrowserDialog";

export function makeBrowserDialogs(): Pick<
  Device,
  "dialogs" | "google" | "Overlay"
> {
  const shown = makeStore<(BrowserDialogProps & { id: number }) | null>(null);
  let asked = 0;

  function ask(question: Question): Promise<string | null> {
    asked += 1;
    return new Promise((resolve) => {
      function onAnswer(answer: string | null) {
        shown.set(null);
        resolve(answer);
      }
      shown.set({ id: asked, question, onAnswer });
    });
  }

  function askFor(title: string, input: Question["input"]) {
    return ask({ title, input, confirmLabel: t("device:done") });
  }

  return {
    dialogs: {
      pickDate: ({ title, value, min, max }) =>
        askFor(title, { type: "date", defaultValue: value, min, max }),
      pickTime: ({ title, value }) =>
        askFor(title, { type: "time", defaultValue: value }),
      confirm: async (confirmation) => (await ask(confirmation)) !== null,
    },
    google: {
      async getIdToken() {
        const email = await askFor("Účet Google", {
          type: "email",
          placeholder: "jana@gmail.com",
        });
        if (!email) return null;
        return JSON.stringify({
          subject: email,
          email,
          name: email.split("@")[0],
        });
      },
    },
    Overlay() {
      const dialog = useSyncExternalStore(shown.subscribe, shown.get);
      return dialog && <BrowserDialog key={dialog.id} {...dialog} />;
    },
  };
}
