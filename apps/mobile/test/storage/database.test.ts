import { prepareDatabase } from '../../src/storage/database'
import { openMemoryConnection } from '../fakes/sqlite'

const CREATE_TABLE = 'CREATE TABLE numbers (value INTEGER)'
const INSERT_ROW = 'INSERT INTO numbers (value) VALUES (?)'
const SELECT_ROWS = 'SELECT * FROM numbers'

describe('prepareDatabase', () => {
  it('applies only the new migrations and keeps the data', async () => {
    const connection = await openMemoryConnection()
    await (await prepareDatabase(connection, [CREATE_TABLE])).execute(INSERT_ROW, [1])

    const database = await prepareDatabase(connection, [
      CREATE_TABLE,
      'ALTER TABLE numbers ADD name TEXT',
    ])

    expect(await database.query(SELECT_ROWS)).toEqual([{ value: 1, name: null }])
  })

  it('leaves the database unchanged when a migration fails', async () => {
    const connection = await openMemoryConnection()
    await (await prepareDatabase(connection, [CREATE_TABLE])).execute(INSERT_ROW, [1])

    await expect(
      prepareDatabase(connection, [CREATE_TABLE, 'DELETE FROM numbers', 'invalid']),
    ).rejects.toThrow()

    expect(
      await (await prepareDatabase(connection, [CREATE_TABLE])).query(SELECT_ROWS),
    ).toHaveLength(1)
  })

  it('refuses a database from a later release', async () => {
    const connection = await openMemoryConnection()
    await prepareDatabase(connection, [CREATE_TABLE])

    await expect(prepareDatabase(connection, [])).rejects.toThrow('Schema version 1 is newer')
  })
})

describe('runTransaction', () => {
  it('rolls back its own writes and not a concurrent one', async () => {
    const database = await prepareDatabase(await openMemoryConnection(), [CREATE_TABLE])

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.execute(INSERT_ROW, [1])
        throw new Error('failure')
      }),
      database.execute(INSERT_ROW, [2]),
    ])

    expect(await database.query(SELECT_ROWS)).toEqual([{ value: 2 }])
  })

  it('commits concurrent transactions', async () => {
    const database = await prepareDatabase(await openMemoryConnection(), [CREATE_TABLE])

    await Promise.all(
      [1, 2].map((value) =>
        database.runTransaction((transaction) => transaction.execute(INSERT_ROW, [value])),
      ),
    )

    expect(await database.query(SELECT_ROWS)).toHaveLength(2)
  })
})
