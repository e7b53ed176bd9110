import { BODY_TO_COME, PHONE_WINDOW } from '../addresses';

function phoneWindow(): Window {
  const frame = document.getElementsByName(
    PHONE_WINDOW,
  )[0] as HTMLIFrameElement;
  return frame.contentWindow as Window;
}

export function relaunch(): void {
  phoneWindow().location.replace('/');
}

function shows(selector: string): boolean {
  return phoneWindow().document.querySelector(selector) !== null;
}

async function launched(): Promise<void> {
  while (!shows('[data-launched] h1') || shows(BODY_TO_COME)) {
    await new Promise(requestAnimationFrame);
  }
}

function fieldOnScreen(selector: string): HTMLInputElement | undefined {
  return [
    ...phoneWindow().document.querySelectorAll<HTMLInputElement>(selector),
  ].find(field => field.checkVisibility());
}

function type(field: HTMLInputElement, text: string): void {
  // React ignores a change that is made through the setter it puts on the element itself.
  Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Types into the app's own sign-in screen, and presses Enter. */
export async function signInOnPhone(
  email: string,
  password: string,
): Promise<void> {
  await launched();
  const emailField = fieldOnScreen('input[type=email]');
  const passwordField = fieldOnScreen('input[autocomplete=current-password]');
  if (!emailField || !passwordField) {
    throw new Error('Open the sign-in screen first. Sign out is in Profile.');
  }
  type(emailField, email);
  type(passwordField, password);
  passwordField.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
}
