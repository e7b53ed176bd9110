import { act, fireEvent, screen } from '@testing-library/react-native';
import { pass, renderApp } from './render-app';

/** `renderApp`, with the few things that a person does to a screen. */
export async function openScreen(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  const tap = (role: 'button' | 'radio') => async (name: string | RegExp) => {
    await app.user.press(screen.getByRole(role, { name }));
    await pass(500);
  };
  return {
    ...app,
    press: tap('button'),
    choose: tap('radio'),
    fill: (label: string, text: string) =>
      app.user.paste(screen.getByLabelText(label), text),
    async pickDate(field: RegExp, day: string) {
      await tap('button')(field);
      fireEvent.changeText(screen.getByTestId('picker'), day);
      await pass();
    },
    async setOnline(online: boolean) {
      act(() => app.phone.setOnline(online));
      await pass(1000);
    },
    /** Coming back to the app syncs, and reads its permissions again. */
    async comeBack() {
      act(() => app.phone.moveTo('foreground'));
      await pass(500);
    },
  };
}

export function expectText(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}
