import { systemClassName } from './pageStyles';

/** Covers the app, as a system prompt does, and resolves with the label of the pressed button. */
export function showSystemDialog(message: string, buttonLabels: string[]): Promise<string> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.className = systemClassName;
    dialog.appendChild(document.createElement('p')).textContent = message;
    for (const label of buttonLabels) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.onclick = () => dialog.close(label);
    }
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
    document.body.appendChild(dialog).showModal();
  });
}

/** In a browser, AppState follows the document's visibility. */
export async function runInBackground(runOtherApp: () => Promise<unknown>): Promise<void> {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  await runOtherApp();
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
