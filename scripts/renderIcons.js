// Renders the PNG files in assets/ from assets/logo.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const LOGO_SVG = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const GRADIENT = 'background: linear-gradient(135deg, #3023C9, #7200E8);';

// Android may crop an adaptive icon to a circle of 61% of its size, and a splash icon to 67%.
const IMAGES = [
  { name: 'icon', logoPercent: 58, css: GRADIENT },
  { name: 'adaptive-icon-background', sizePx: 432, logoPercent: 0, css: GRADIENT },
  { name: 'adaptive-icon-foreground', logoPercent: 39 },
  { name: 'adaptive-icon-monochrome', logoPercent: 39, css: 'filter: brightness(0);' },
  { name: 'splash-icon', logoPercent: 100 },
  { name: 'favicon', sizePx: 96, logoPercent: 64, css: `${GRADIENT} border-radius: 22%;` },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, sizePx = 1024, logoPercent, css = '' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
        svg { width: ${logoPercent}%; }
      </style>
      <div>${LOGO_SVG}</div>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
