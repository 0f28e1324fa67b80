export * from '../../../../packages/core/test/support/builders'
