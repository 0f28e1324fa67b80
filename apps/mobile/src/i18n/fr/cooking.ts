export const cooking = {
  cook: 'Cuisiner',
  step: 'Étape {{step}} sur {{total}}',
  previous: 'Précédente',
  next: 'Étape suivante',
  finish: 'Terminer',
}
