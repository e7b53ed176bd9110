export const permissions = {
  location: {
    ask: {
      title: 'Demuestra que has llegado',
      message:
        'Tu ubicación le indica a tu agencia que estuviste en el recinto. Callmark solo la consulta cuando fichas, y nunca te sigue.',
    },
    denied: {
      title: 'Hace falta tu ubicación',
      message:
        'Sin ella no puedes fichar, porque tu agencia la usa para verificar la asistencia. Permite la ubicación a Callmark en los ajustes y vuelve aquí.',
    },
  },
  camera: {
    ask: {
      title: 'Usa tu cámara',
      message:
        'Callmark necesita la cámara para tu foto de llegada, recibos, formularios y documentos. Solo tu agencia ve lo que envías.',
    },
    denied: {
      title: 'Hace falta la cámara',
      message:
        'Tu agencia necesita esta foto y Callmark no tiene permiso para hacerla. Permite la cámara en los ajustes y vuelve aquí.',
    },
  },
  notifications: {
    ask: {
      title: 'Que no se te pase ningún turno',
      message:
        'Recibe un recordatorio la tarde anterior, cuando ya puedas fichar y si olvidas fichar la salida.',
    },
    denied: {
      title: 'Las notificaciones están desactivadas',
      message:
        'Seguirás viendo tus avisos aquí, pero Callmark no puede recordarte los turnos. Puedes permitir las notificaciones en los ajustes.',
    },
  },
};
