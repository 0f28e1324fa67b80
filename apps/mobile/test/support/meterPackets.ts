export * from '../../../../packages/core/test/support/meterPackets'
