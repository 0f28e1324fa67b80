import type { ReceivedRecord } from './RecordAssembler'

/**
 * Derives `Meter.lastSequence` during one transfer. The transfer starts at the last record of the
 * previous import, the anchor, whose absence or changed time reveals that the numbering was reset.
 */
export class SequenceTracker {
  private anchorState: 'missing' | 'confirmed' | 'replaced' = 'missing'
  private resumeSequence: number | null = null
  private highestSequence: number | null = null

  /** `anchorSequence` is null for a transfer of every record. */
  constructor(readonly anchorSequence: number | null) {}

  /** `isKnown` tells whether an earlier import received the same sequence number and time. */
  addRecord({ sequenceNumber, isResumePoint }: ReceivedRecord, isKnown: boolean): void {
    if (sequenceNumber === null) return
    if (sequenceNumber === this.anchorSequence) {
      this.anchorState = isKnown ? 'confirmed' : 'replaced'
    }
    if (isResumePoint) this.resumeSequence = sequenceNumber
    this.highestSequence = Math.max(sequenceNumber, this.highestSequence ?? 0)
  }

  /** Conclusive once the transfer is complete. */
  isNumberingReset(): boolean {
    return this.anchorSequence !== null && this.anchorState !== 'confirmed'
  }

  /** The value from which the next import misses no record if this transfer stops now. */
  getResumeSequence(): number | null {
    if (this.anchorSequence === null) return this.resumeSequence
    switch (this.anchorState) {
      case 'confirmed':
        return Math.max(this.anchorSequence, this.resumeSequence ?? 0)
      case 'missing':
        return this.anchorSequence
      case 'replaced':
        // The replacement is stored now, so the next import would accept it as the anchor.
        return null
    }
  }

  /** The value to store once the transfer is complete. */
  getFinalSequence(): number | null {
    return this.highestSequence
  }
}
