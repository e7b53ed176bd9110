export const unlockPrompt = {
  title: 'Desbloquear Callmark',
  cancel: { password: 'Usar contraseña', sso: 'Usar acceso único' },
};
