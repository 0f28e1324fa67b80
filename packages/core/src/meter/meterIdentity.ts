/** From the Device Information service. A field that the meter lacks is an empty string. */
export interface MeterIdentity {
  manufacturer: string
  model: string
  serialNumber: string
  /** In hexadecimal. */
  systemId: string
}

/** `bleAddress` is the last resort, because it differs between phones and pairings. */
export function buildMeterId(
  { manufacturer, model, serialNumber, systemId }: MeterIdentity,
  bleAddress: string,
): string {
  return [manufacturer, model, serialNumber || systemId || bleAddress].join(':')
}

/** i-SENS (CareSens) meters send ketone results as glucose records, marked only by the context. */
export function canSendKetoneResults({ manufacturer, model }: MeterIdentity): boolean {
  return /\bi-?sens|caresens/i.test(`${manufacturer} ${model}`)
}

/** TaiDoc meters number from the newest record, so each import would repeat every reading. */
export function hasReversedSequence({ manufacturer }: MeterIdentity): boolean {
  return /taidoc/i.test(manufacturer)
}

/** Replaces an advertised name that the owner would not recognise with the one on the meter. */
export function getMeterDisplayName(advertisedName: string): string {
  return advertisedName.replace(/^NiproBGM/, 'TRUE METRIX AIR').replace(/^meter\+/, 'Accu-Chek ')
}
