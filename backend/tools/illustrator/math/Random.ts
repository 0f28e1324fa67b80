const FNV_OFFSET = 0x811c9dc5
const FNV_PRIME = 16777619
const NOISE_OFFSET_RANGE = 200

/** Mulberry32, seeded from text so that a recipe id always gives the same image. */
export class Random {
  private state = FNV_OFFSET

  constructor(seed: string) {
    for (const character of seed) {
      this.state = Math.imul(this.state ^ character.charCodeAt(0), FNV_PRIME)
    }
  }

  getNumber(low = 0, high = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0
    let bits = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state)
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits
    return low + ((high - low) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32
  }

  getJitter(amplitude: number): number {
    return this.getNumber(-amplitude, amplitude)
  }

  getBoolean(probability = 0.5): boolean {
    return this.getNumber() < probability
  }

  /** An offset into the noise field, which makes each piece's texture unique. */
  getNoiseOffset(): number {
    return this.getNumber(0, NOISE_OFFSET_RANGE)
  }

  pickItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[Math.floor(this.getNumber(0, items.length))] ?? items[0]
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, order: this.getNumber() }))
      .sort((first, second) => first.order - second.order)
      .map(({ item }) => item)
  }
}
