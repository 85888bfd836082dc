html {
  font-family: PlusJakartaSans_500Medium, system-ui, sans-serif;
}

* {
  scrollbar-width: none;
}

/* On a phone, a screen below the top of the stack keeps its layout and its lists keep their measurements. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

[data-fitted] {
  font-size: var(--fitted-font-size) !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background: #fff !important;
}

.preview-controls {
  display: none;
}

.date-input {
  margin: 24px 0;
  padding: 12px 16px;
  border: 1px solid #b9b4d2;
  border-radius: 12px;
  font: inherit;
}

.alert-overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}

.alert {
  width: 272px;
  border-radius: 16px;
  background: Field;
  color: FieldText;
  text-align: center;
  overflow-wrap: anywhere;
}

.alert h2 {
  margin: 20px 16px 6px;
  font-size: 16px;
}

.alert p {
  margin: 0 16px 18px;
  font-size: 13px;
  white-space: pre-line;
}

.alert footer {
  display: flex;
  border-top: 1px solid rgb(128 128 128 / 30%);
}

.alert button {
  flex: 1;
  height: 46px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.alert .destructive {
  color: #f0384c;
}

/* In a wide window the body is the phone. Its transform confines sheets and alerts, which have a fixed position. */
@media (width >= 720px) {
  html {
    display: grid;
    place-items: center;
    background: #e3e0ee;
    overflow: hidden;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    overflow: visible;
    transform: translateZ(0);
  }

  #root,
  .alert-overlay,
  [aria-modal='true'] {
    border-radius: 24px;
    overflow: hidden;
  }

  #root {
    outline: 1px solid #cfcae3;
  }

  .preview-controls {
    position: absolute;
    top: 0;
    left: calc(100% + 12px);
    display: grid;
    gap: 8px;
  }

  .preview-controls button {
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: #fff;
    color: #5a49cb;
    font: inherit;
    font-size: 13px;
    white-space: nowrap;
    cursor: pointer;
  }
}
