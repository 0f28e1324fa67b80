export const diary = {
  valueWithUnit: '{{value}} {{unit}}',
  contexts: {
    fasting: 'À jeun',
    before_meal: 'Avant repas',
    after_meal: 'Après repas',
    bedtime: 'Au coucher',
    other: 'Autre',
  },
  statuses: { low: 'Basse', in_range: 'Dans la cible', high: 'Haute' },
}
