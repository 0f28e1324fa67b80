export * from './meter'
