export * from '../../../../packages/core/test/support/productBuilders'
