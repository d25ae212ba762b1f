.preview {
  display: flex;
  width: 100%;
  height: 100%;
}

.preview-phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* The app draws a field's focus itself. */
:is(input, textarea):not(.preview-controls *, dialog *) {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
.preview-phone div:has(+ input[role="switch"]) {
  background-color: rgb(var(--on-deep)) !important;
}

.preview-controls {
  display: none;
}

@media (min-width: 720px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 16px;
    background: rgb(var(--line));
  }

  .preview-phone {
    flex: none;
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
  }

  .preview-controls {
    display: block;
    max-height: 100%;
    overflow-y: auto;
  }
}
