/** Marks the elements that stand in for the phone's system, and are no part of the app. */
export const systemClassName = 'simulated-system';

const pageStyles = `
  input, textarea { outline: none; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }

  .${systemClassName} {
    box-sizing: border-box; border: 0; border-radius: 14px;
    background: #2c2c2e; color: #fff; font: 15px/22px system-ui, sans-serif; text-align: center;
  }
  dialog.${systemClassName} { width: 270px; padding: 8px 16px 16px; }
  dialog.${systemClassName}::backdrop { background: rgb(0 0 0 / 60%); }
  dialog.${systemClassName} button {
    width: 100%; height: 44px; margin-top: 8px; border: 0; border-radius: 10px;
    background: #48484a; color: inherit; font: inherit; cursor: pointer;
  }
  input.${systemClassName} {
    position: fixed; top: 42%; left: 50%; width: 240px; height: 44px; translate: -50% -50%;
  }
  input.${systemClassName}::placeholder { color: #c7c7cc; }
`;

export function installPageStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = pageStyles;
  document.head.append(styleElement);
}
