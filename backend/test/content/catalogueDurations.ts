const MINUTES_PER_HOUR = 60

/** Captures the lower bound of a range: "10–12 minutes a side" gives 10, "minute", " a side". */
const DURATION_PATTERN = /(\d+½?)(?:–\d+)? (minute|hour)s?( a side)?/g

const CONCURRENCY_PATTERN = /\b(meanwhile|while|for the (last|final|first)|after \d|alongside)\b/i

function parseDurationsInMinutes(text: string): number[] {
  return [...text.matchAll(DURATION_PATTERN)].map(([, amount = '', unit, perSide]) => {
    const minutesPerUnit = unit === 'hour' ? MINUTES_PER_HOUR : 1
    return Number(amount.replace('½', '.5')) * minutesPerUnit * (perSide ? 2 : 1)
  })
}

/**
 * Returns a lower bound of the total time: the sum of the stated durations, or the longest one
 * when the wording shows that some of them overlap.
 */
export function computeMinimumMinutes(steps: string[]): number {
  const text = steps.join(' ')
  const durations = parseDurationsInMinutes(text)
  return CONCURRENCY_PATTERN.test(text)
    ? Math.max(0, ...durations)
    : durations.reduce((sum, minutes) => sum + minutes, 0)
}
