import { t } from "@lednacek/i18n";
import type { Confirmation } from "@lednacek/mobile/src/device/Device";
import { type ComponentProps, useLayoutEffect, useRef } from "react";

export type Question = Confirmation & { input?: ComponentProps<"input"> };

export type BrowserDialogProps = {
  question: Question;
  /** Gets what was typed, or null when the user backs out. */
  onAnswer: (answer: string | null) => void;
};

export function BrowserDialog({ question, onAnswer }: BrowserDialogProps) {
  const frame = useRef<HTMLDivElement>(null);
  const dialog = useRef<HTMLDialogElement>(null);

  // A modal dialog sits in the page's top layer, so it is laid over the phone by hand.
  useLayoutEffect(() => {
    if (!frame.current || !dialog.current) return;
    const { left, top, width, height } = frame.current.getBoundingClientRect();
    dialog.current.style.cssText = `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
    dialog.current.showModal();
  }, []);

  return (
    <div ref={frame} className="device-cover">
      <dialog
        ref={dialog}
        className="device-dialog"
        aria-label={question.title}
        onCancel={() => onAnswer(null)}
      >
        <form
          onSubmit={(event) => {
            event.preventDefault();
            onAnswer(event.currentTarget.querySelector("input")?.value ?? "");
          }}
        >
          <h2>{question.title}</h2>
          {question.message && <p>{question.message}</p>}
          {question.input && (
            <input required aria-label={question.title} {...question.input} />
          )}
          <footer>
            <button type="button" onClick={() => onAnswer(null)}>
              {question.cancelLabel ?? t("device:cancel")}
            </button>
            <button type="submit" data-destructive={question.destructive}>
              {question.confirmLabel}
            </button>
          </footer>
        </form>
      </dialog>
    </div>
  );
}
