export const forms = {
  title: 'Form',
  section: 'Forms',
  done: '{{done}} of {{total}} done',
  onceBooked: 'To fill in once you are booked',
  states: {
    todo: 'To do',
    draft: 'Draft',
    refused: 'Not accepted',
    failed: 'Upload failed',
    waiting: 'Waiting to sync',
    submitted: 'Submitted',
  },
  outstanding: 'Forms to finish',
  answered: '{{answered}} of {{total}} answered',
  draftSaved: 'Draft saved',
  draftUnsaved:
    'Your draft could not be saved on this phone. Free some space, or submit before you close the app.',
  edited:
    'Your agency has changed this form since you started. Check your answers before you submit.',
  final: 'Answers cannot be changed once you submit.',
  yes: 'Yes',
  no: 'No',
  submit: 'Submit',
  toMend_one: '{{count}} answer needs attention',
  toMend_other: '{{count}} answers need attention',
  completed: 'Form completed',
  submittedAt: 'Submitted {{date}}, {{time}}',
  readOnly: 'These answers can no longer be changed.',
  unanswered: 'Not answered',
  missing: 'This form is not here',
  missingDetail:
    'Your agency may have removed it, or this phone may need to update.',
};
