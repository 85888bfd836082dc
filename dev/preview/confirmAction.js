function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** A stand-in for the native alert. */
export function confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  return new Promise((resolve) => {
    const overlay = createElement('div', { className: 'alert-overlay' });

    function createButton(textContent, isConfirmation) {
      const onclick = () => {
        overlay.remove();
        resolve(isConfirmation);
      };
      return createElement('button', {
        textContent,
        onclick,
        className: isConfirmation && isDestructive ? 'destructive' : '',
      });
    }

    const buttons = [cancelLabel && createButton(cancelLabel, false), createButton(confirmLabel, true)].filter(Boolean);
    overlay.append(
      createElement('div', { role: 'alertdialog', ariaLabel: title, className: 'alert' }, [
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        createElement('footer', {}, buttons),
      ]),
    );
    document.body.append(overlay);
  });
}
