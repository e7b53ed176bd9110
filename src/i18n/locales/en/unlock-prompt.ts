export const unlockPrompt = {
  title: 'Unlock Callmark',
  cancel: { password: 'Use password', sso: 'Use single sign-on' },
};
