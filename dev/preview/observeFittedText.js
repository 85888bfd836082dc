const FITTED_TEXT_SELECTOR = '[data-testid="fitted-text"]';
const MAX_FIT_ITERATION_COUNT = 6;

/** Returns the width available to the text of `element`, divided by the width that the text needs. */
function measureFitRatio(element) {
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  const { paddingLeft, paddingRight } = getComputedStyle(element);
  const availableWidth = element.getBoundingClientRect().width - parseFloat(paddingLeft) - parseFloat(paddingRight);
  return (availableWidth + 0.02) / textRange.getBoundingClientRect().width;
}

function fitTexts() {
  let elements = [...document.querySelectorAll(FITTED_TEXT_SELECTOR)];
  for (const element of elements) delete element.dataset.fitted;

  // Shrinking one text changes the room that its siblings have, so the fit is repeated.
  for (let iteration = 0; iteration < MAX_FIT_ITERATION_COUNT && elements.length > 0; iteration += 1) {
    const overflows = elements
      .map((element) => ({ element, ratio: measureFitRatio(element) }))
      .filter(({ ratio }) => ratio > 0 && ratio < 1)
      .map(({ element, ratio }) => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) * ratio }));
    for (const { element, fontSize } of overflows) {
      element.style.setProperty('--fitted-font-size', `${fontSize * 0.98}px`);
      element.dataset.fitted = '';
    }
    elements = overflows.map(({ element }) => element);
  }
}

/** A stand-in for `adjustsFontSizeToFit`, which react-native-web does not implement. */
export function observeFittedText() {
  let frameId;
  function scheduleFit() {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(fitTexts);
  }
  new MutationObserver(scheduleFit).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  window.addEventListener('resize', scheduleFit);
}
