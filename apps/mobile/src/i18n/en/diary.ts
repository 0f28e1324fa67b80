export const diary = {
  valueWithUnit: '{{value}} {{unit}}',
  contexts: {
    fasting: 'Fasting',
    before_meal: 'Before meal',
    after_meal: 'After meal',
    bedtime: 'Bedtime',
    other: 'Other',
  },
  statuses: { low: 'Low', in_range: 'In range', high: 'High' },
}
