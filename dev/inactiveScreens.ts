const INACTIVE_SCREEN_RULE = `
  div[style*="display: none"]:is([aria-hidden="true"], :has(> [aria-hidden="true"])) {
    display: flex !important;
    visibility: hidden;
  }
`;

/**
 * An inactive screen keeps its layout on a phone, but the navigators give it `display: none` in a
 * browser. FlashList then measures each row as 0 high and mounts all of them.
 */
export function keepInactiveScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = INACTIVE_SCREEN_RULE;
  document.head.append(style);
}
