import { colors, fonts } from '../../src/theme/index.js';

const MAX_PHONE_WIDTH = 500;

const FRAME_CSS = `
  body { display: grid; place-items: center; background: ${colors.surface}; }
  #root { display: none; }
  iframe { width: 390px; height: min(844px, 100vh - 32px); border: 8px solid ${colors.text};
    border-radius: 48px; background: ${colors.background}; }
`;

// A desktop browser reports no insets, so the first rule sets them on the element that measures
// env(safe-area-inset-*). The other rules draw the clock and the home indicator inside them.
const SYSTEM_BARS_CSS = `
  body > [style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }
  html { background: white; }
  body::before, body::after { position: fixed; z-index: 100000; pointer-events: none; }
  body::before { content: '9:41'; top: 16px; left: 36px; color: #8E878B;
    font: 16px ${fonts.sansSemiBold}, sans-serif; }
  body::after { content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px;
    border-radius: 3px; background: #8E878B; }
  * { scrollbar-width: none; }
  input:focus, textarea:focus { outline: none; }
`;

function addStyleSheet(css) {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

export function isDesktopWindow() {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in an iframe, so that window dimensions and modals are a phone's too. */
export function showPhoneFrame() {
  addStyleSheet(FRAME_CSS);
  const frame = document.createElement('iframe');
  document.body.append(Object.assign(frame, { src: window.location.href, title: 'Studiolo' }));
}

export function drawSystemBars() {
  addStyleSheet(SYSTEM_BARS_CSS);
}
