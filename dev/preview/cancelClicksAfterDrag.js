const DRAG_THRESHOLD = 10;

/** On a phone, a swipe cancels the press under it. A browser still sends a click after a mouse drag. */
export function cancelClicksAfterDrag() {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      if (event.pointerType === 'mouse' && Math.abs(event.clientX - startX) > DRAG_THRESHOLD) event.stopPropagation();
    },
    { capture: true },
  );
}
