import type { agencyEndpoints, RequestOf } from '@callmark/contract';

type NewForm = RequestOf<typeof agencyEndpoints.createForm>['body'];

export const UNIFORM_CHECK: NewForm = {
  name: 'Uniform check',
  fields: [
    {
      key: 'briefed',
      label: 'Have you read the brief?',
      type: 'boolean',
      required: true,
    },
    {
      key: 'size',
      label: 'Apron size',
      type: 'choice',
      options: ['Small', 'Medium', 'Large'],
      required: true,
    },
    {
      key: 'uniform',
      label: 'A photo of you in uniform',
      type: 'photo',
      required: true,
    },
  ],
};

export const SHIFT_REPORT: NewForm = {
  name: 'End-of-shift report',
  fields: [
    {
      key: 'station',
      label: 'Where did you work?',
      type: 'choice',
      options: ['Main bar', 'Floor', 'Front of house', 'Back of house'],
      required: true,
    },
    {
      key: 'guests',
      label: 'Roughly how many guests did you serve?',
      type: 'number',
      required: true,
    },
    {
      key: 'incidents',
      label: 'Any accidents or breakages?',
      type: 'boolean',
      required: true,
    },
    {
      key: 'closeDown',
      label: 'A photo of your station after close-down',
      type: 'photo',
      required: true,
    },
    { key: 'notes', label: 'Anything else that we should know?', type: 'text' },
  ],
};
