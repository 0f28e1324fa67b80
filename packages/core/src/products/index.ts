export * from './scannedProduct'
