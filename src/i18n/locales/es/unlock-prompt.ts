export const unlockPrompt = {
  title: 'Desbloquear Callmark',
  cancel: 'Usar contraseña',
};
