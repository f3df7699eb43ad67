import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

/**
 * Imitates a phone's text size setting, which react-native-web lacks, for `?fontScale=N`. It
 * reports the scale through Dimensions and enlarges each piece of text as it is rendered.
 */
export function simulateFontScale() {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));
  if (!fontScale) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // React overwrites a scaled size when the text's own size changes.
  const scaledSizes = new WeakMap();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (scaledSizes.get(element) !== element.style.fontSize) scaleText(element, fontScale);
      scaledSizes.set(element, element.style.fontSize);
    }
  }).observe(document.body, { childList: true, subtree: true, attributeFilter: ['style'] });
}

function scaleText(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
  if (!allowFontScaling) return;
  const scale = Math.min(fontScale, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

// react-native-web drops the props that limit scaling, so they are read from the owning component.
function getTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey];
  do fiber = fiber.return;
  while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName));
  return fiber?.memoizedProps ?? {};
}
