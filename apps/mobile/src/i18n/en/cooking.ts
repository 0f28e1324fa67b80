export const cooking = {
  cook: 'Cook',
  step: 'Step {{step}} of {{total}}',
  previous: 'Previous',
  next: 'Next step',
  finish: 'Finish',
}
