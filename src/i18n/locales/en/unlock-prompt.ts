export const unlockPrompt = {
  title: 'Unlock Callmark',
  cancel: 'Use password',
};
