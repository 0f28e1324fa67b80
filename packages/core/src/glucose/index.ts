export * from './classifyGlucose'
export * from './glucoseInput'
export * from './glucoseUnit'
export * from './reading'
