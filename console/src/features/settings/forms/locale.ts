import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Forms',
    intro:
      'Questions that the crew answer in the app. Add a form to any shift that should ask it.',
    add: 'New form',
    editing: 'Edit form',
    questions: 'Questions',
    updated: 'Last changed',
    empty: 'No forms yet',
    emptyDetail:
      'Make one for a uniform check, an incident report or a count of samples. Answers can be photos too.',
    kept: 'Answers that are already in keep the questions as they were.',
    question: 'Question {{number}}',
    type: 'Kind of answer',
    types: {
      text: 'Text',
      number: 'Number',
      boolean: 'Yes or no',
      choice: 'Choice',
      photo: 'Photo',
    },
    required: 'Required',
    options: 'Options, one a line',
    addQuestion: 'Add a question',
    needsQuestion: 'Add at least one question.',
    up: 'Move question {{number}} up',
    down: 'Move question {{number}} down',
    remove: 'Remove question {{number}}',
    preview: {
      title: 'What the crew will see',
      unnamed: 'Untitled form',
      photo: 'Add a photo',
      submit: 'Submit',
    },
  },
  es: {
    title: 'Formularios',
    intro:
      'Preguntas que el personal responde en la app. Añade un formulario a cada turno que deba pedirlo.',
    add: 'Nuevo formulario',
    editing: 'Editar formulario',
    questions: 'Preguntas',
    updated: 'Último cambio',
    empty: 'Aún no hay formularios',
    emptyDetail:
      'Crea uno para revisar el uniforme, informar de un incidente o contar muestras. También admite fotos.',
    kept: 'Las respuestas ya recibidas conservan las preguntas tal como eran.',
    question: 'Pregunta {{number}}',
    type: 'Tipo de respuesta',
    types: {
      text: 'Texto',
      number: 'Número',
      boolean: 'Sí o no',
      choice: 'Opciones',
      photo: 'Foto',
    },
    required: 'Obligatoria',
    options: 'Opciones, una por línea',
    addQuestion: 'Añadir una pregunta',
    needsQuestion: 'Añade al menos una pregunta.',
    up: 'Subir la pregunta {{number}}',
    down: 'Bajar la pregunta {{number}}',
    remove: 'Quitar la pregunta {{number}}',
    preview: {
      title: 'Lo que verá el personal',
      unnamed: 'Formulario sin título',
      photo: 'Añadir una foto',
      submit: 'Enviar',
    },
  },
});
