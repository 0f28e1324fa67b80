import { fullUUID } from 'react-native-ble-plx'

/** A characteristic is always addressed with its service: Accu-Chek meters have a second 0x2A52. */
export interface CharacteristicId {
  serviceUuid: string
  uuid: string
}

export const GLUCOSE_SERVICE_UUID = fullUUID('1808')

function buildId(serviceUuid: string, uuid: string): CharacteristicId {
  return { serviceUuid: fullUUID(serviceUuid), uuid: fullUUID(uuid) }
}

export const CHARACTERISTICS = {
  measurement: buildId('1808', '2a18'),
  context: buildId('1808', '2a34'),
  feature: buildId('1808', '2a51'),
  controlPoint: buildId('1808', '2a52'),
  dateTime: buildId('1808', '2a08'),
  currentTime: buildId('1805', '2a2b'),
  manufacturer: buildId('180a', '2a29'),
  model: buildId('180a', '2a24'),
  serialNumber: buildId('180a', '2a25'),
  systemId: buildId('180a', '2a23'),
}

export type CharacteristicName = keyof typeof CHARACTERISTICS
